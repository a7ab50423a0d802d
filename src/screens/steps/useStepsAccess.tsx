import { useState } from 'react';
import { useAppSelector } from '../../redux/hooks';
import {
  selectStepsStatus,
  type StepsStatus,
} from '../../redux/steps/stepsSelectors';
import { StepsAccessSheet } from './StepsAccessSheet';

/** Render `accessSheet`; `openAccessSheet` shows it. */
export function useStepsAccess() {
  const status = useAppSelector(selectStepsStatus);
  // Fixed on opening, so that the answer to a request does not swap the sheet.
  const [sheetStatus, setSheetStatus] = useState<StepsStatus | null>(null);
  return {
    status,
    accessSheet: sheetStatus && (
      <StepsAccessSheet
        status={sheetStatus}
        onClose={() => setSheetStatus(null)}
      />
    ),
    openAccessSheet: () => setSheetStatus(status ?? 'unknown'),
  };
}
