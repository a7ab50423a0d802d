import { useRef, useState } from 'react';
import { useServices } from '../../services/ServicesContext';

export interface ShareState {
  /** From 0 to 1; null while idle. */
  progress: number | null;
  hasFailed: boolean;
}

type ShareTask = (onProgress: (fraction: number) => void) => Promise<void>;

/** `runShareTask` resolves to whether `task` succeeded, and ignores a second tap. */
export function useShareAction() {
  const { crashReporter } = useServices();
  const [shareState, setShareState] = useState<ShareState>({
    progress: null,
    hasFailed: false,
  });
  // Two taps can arrive before `progress` has rendered.
  const isRunningRef = useRef(false);

  async function runShareTask(task: ShareTask): Promise<boolean> {
    if (isRunningRef.current) {
      return false;
    }
    isRunningRef.current = true;
    setShareState({ progress: 0, hasFailed: false });
    try {
      await task(progress => setShareState({ progress, hasFailed: false }));
      setShareState({ progress: null, hasFailed: false });
      return true;
    } catch (error) {
      crashReporter.reportError(error);
      setShareState({ progress: null, hasFailed: true });
      return false;
    } finally {
      isRunningRef.current = false;
    }
  }

  return { shareState, runShareTask };
}
