import { useNavigation } from '@react-navigation/native';
import { useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { ReadingForm } from '../../components/bloodPressure/ReadingForm';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getNextReadingTimeMs } from '../../domain/measurementSession';
import {
  createDraftFromReading,
  createEmptyDraft,
  reduceReadingDraft,
  type ReadingInput,
} from '../../domain/readingDraft';
import { createRandomId } from '../../domain/recordIds';
import type { BpReading, MeasurementSession } from '../../domain/records';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRecordedTimeText } from '../../hooks/useRecordedTimeText';
import type { ScreenProps } from '../../navigation/routeParams';
import { selectNowMs } from '../../redux/clock/clockSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectRecordById } from '../../redux/records/recordSelectors';
import { saveSessionReading } from '../../redux/sessions/sessionThunks';
import { MissingSession } from './MissingSession';

interface ReadingEditorProps {
  session: MeasurementSession;
  /** Undefined when a reading is added. */
  reading: BpReading | undefined;
}

function ReadingEditor({ session, reading }: ReadingEditorProps) {
  const { t } = useTranslation('sessions');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const nowMs = useAppSelector(selectNowMs);
  const [readingId] = useState(() => reading?.id ?? createRandomId());
  const [initialDraft] = useState(() =>
    reading
      ? createDraftFromReading(reading)
      : createEmptyDraft(session.readings.at(-1)?.arm ?? 'left'),
  );
  const [draft, editDraft] = useReducer(reduceReadingDraft, initialDraft);
  const { discardSheet, allowRemoval } = useDiscardGuard(
    !shallowEqual(draft.digits, initialDraft.digits) ||
      draft.arm !== initialDraft.arm ||
      draft.note !== initialDraft.note,
  );
  const timeText = useRecordedTimeText({
    epochMs: reading
      ? Date.parse(reading.takenAt)
      : getNextReadingTimeMs(session, nowMs),
    utcOffsetMinutes: session.utcOffsetMinutes,
  });
  const title = reading
    ? t('editReading', { number: session.readings.indexOf(reading) + 1 })
    : t('addReading');

  async function saveReading(input: ReadingInput) {
    await dispatch(saveSessionReading(session.id, readingId, input));
    allowRemoval();
    // A second tap during the transition must not close the details too.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <ReadingForm
        header={<ScreenHeader title={title} subtitle={timeText} />}
        draft={draft}
        onEdit={editDraft}
        onSave={saveReading}
      />
      {discardSheet}
    </>
  );
}

export function SessionReadingScreen({ route }: ScreenProps<'SessionReading'>) {
  const { sessionId, readingId } = route.params;
  const session = useAppSelector(state =>
    selectRecordById(state, 'measurementSessions', sessionId),
  );
  const reading = session?.readings.find(({ id }) => id === readingId);
  if (!session || (readingId && !reading)) {
    return <MissingSession />;
  }
  return <ReadingEditor session={session} reading={reading} />;
}
