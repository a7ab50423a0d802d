import { useTranslation } from 'react-i18next';
import type { BpReading } from '../../domain/records';
import { useAppSelector } from '../../redux/hooks';
import { selectFlowReadings } from '../../redux/measurement/measurementSelectors';
import { useSendEvent } from './useSendEvent';

interface CorrectionProps {
  'aria-label'?: string;
  onPress?(): void;
}

/**
 * Returns a function that gives the props of a button that corrects `reading`.
 * They are empty for a reading of another session.
 */
export function useCorrectionProps(): (reading: BpReading) => CorrectionProps {
  const { t } = useTranslation(['measurement', 'bloodPressure']);
  const sendEvent = useSendEvent();
  const readings = useAppSelector(selectFlowReadings);

  return reading => {
    const readingIndex = readings.findIndex(({ id }) => id === reading.id);
    if (readingIndex === -1) {
      return {};
    }
    const { sys, dia } = reading;
    return {
      'aria-label': t('correctReading', {
        number: readingIndex + 1,
        value: t('bloodPressure:spokenValue', { sys, dia }),
      }),
      onPress: () =>
        sendEvent({ type: 'correctionStarted', readingIndex, reading }),
    };
  };
}
