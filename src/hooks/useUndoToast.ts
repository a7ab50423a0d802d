import { useTranslation } from 'react-i18next';
import { displayToast } from '../components/toast';
import { useSaveAction } from './useSaveAction';

type UndoWrite = () => Promise<unknown>;

/** Returns a function that displays `message` with an Undo button. */
export function useUndoToast() {
  const { t } = useTranslation('common');
  const { save } = useSaveAction((undo: UndoWrite) => undo());
  return (message: string, undo: UndoWrite) =>
    displayToast({
      message,
      action: { label: t('undo'), onPress: () => save(undo) },
    });
}
