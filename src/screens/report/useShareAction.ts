import { useRef, useState, type ComponentRef } from 'react';
import type { ScrollView } from 'react-native';
import { useServices } from '../../services/ServicesContext';

type ShareTask = (onProgress: (fraction: number) => void) => Promise<void>;

/**
 * `runShareTask` resolves to whether `task` succeeded, and ignores a second tap.
 * A failure scrolls `scrollRef` to the top, where the screen shows the error.
 */
export function useShareAction() {
  const { crashReporter } = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  // Two taps can arrive before `progress` has rendered.
  const isRunningRef = useRef(false);

  async function runShareTask(task: ShareTask): Promise<boolean> {
    if (isRunningRef.current) {
      return false;
    }
    isRunningRef.current = true;
    setProgress(0);
    setHasFailed(false);
    try {
      await task(setProgress);
      return true;
    } catch (error) {
      crashReporter.reportError(error);
      setHasFailed(true);
      scrollRef.current?.scrollTo({ y: 0, animated: false });
      return false;
    } finally {
      isRunningRef.current = false;
      setProgress(null);
    }
  }

  return { progress, hasFailed, scrollRef, runShareTask };
}
