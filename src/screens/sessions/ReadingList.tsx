import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUndoToast } from '../../hooks/useUndoToast';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { formatBloodPressure } from '../../domain/bloodPressure';
import { applyUtcOffset } from '../../domain/localTime';
import { MAX_READING_COUNT } from '../../domain/measurementSession';
import type { BpReading, MeasurementSession } from '../../domain/records';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useAppDispatch } from '../../redux/hooks';
import {
  removeSessionReading,
  restoreSessionReading,
} from '../../redux/sessions/sessionThunks';

export function ReadingList({ session }: { session: MeasurementSession }) {
  const { t } = useTranslation(['sessions', 'bloodPressure']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const displayUndoToast = useUndoToast();
  const { id: sessionId, readings, utcOffsetMinutes } = session;
  const isSingleReading = readings.length === 1;
  const { save: removeReading } = useSaveAction(
    async (reading: BpReading, index: number) => {
      await dispatch(removeSessionReading(sessionId, reading.id));
      displayUndoToast(t('readingRemoved'), () =>
        dispatch(restoreSessionReading(sessionId, index, reading)),
      );
    },
  );

  function renderReading(reading: BpReading, index: number) {
    const { id, sys, dia, pulse, arm, note, takenAt } = reading;
    const { time } = applyUtcOffset(new Date(takenAt), utcOffsetMinutes);
    const details = [
      `${time} · ${t(`bloodPressure:readingDetails.${arm}`, { pulse })}`,
      ...(note ? [note] : []),
    ];
    const number = index + 1;
    return (
      <ListRow
        key={id}
        title={formatBloodPressure(reading)}
        subtitle={details.join('\n')}
        trailingIcon="pencil-outline"
        aria-label={[
          t('editReading', { number }),
          t('bloodPressure:spokenValue', { sys, dia }),
          ...details,
        ].join(', ')}
        onPress={() =>
          navigation.navigate('SessionReading', { sessionId, readingId: id })
        }
        control={
          isSingleReading ? undefined : (
            <IconButton
              variant="plain"
              icon="trash-can-outline"
              label={t('removeReading', { number })}
              onPress={() => removeReading(reading, index)}
            />
          )
        }
      />
    );
  }

  return (
    <RowGroup>
      {readings.map(renderReading)}
      {readings.length < MAX_READING_COUNT && (
        <ListRow
          icon="plus"
          tone="accent"
          title={t('addReading')}
          subtitle={
            isSingleReading && session.slot !== 'other'
              ? t('secondReadingHint')
              : undefined
          }
          onPress={() => navigation.navigate('SessionReading', { sessionId })}
        />
      )}
    </RowGroup>
  );
}
