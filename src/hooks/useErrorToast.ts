import { displayToast } from '../components/toast';
import { useServices } from '../services/ServicesContext';

/** Returns a rejection handler that reports the error and shows `message`. */
export function useErrorToast(message: string) {
  const { crashReporter } = useServices();
  return (error: unknown) => {
    crashReporter.reportError(error);
    displayToast({ kind: 'error', message });
  };
}
