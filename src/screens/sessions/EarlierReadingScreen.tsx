import { useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ReadingForm } from '../../components/bloodPressure/ReadingForm';
import { CoachBubble } from '../../components/CoachBubble';
import { DateTimeFields, useIsInFuture } from '../../components/DateTimeFields';
import { DateTimeRow } from '../../components/DateTimeRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import {
  createEmptyDraft,
  isDraftEmpty,
  reduceReadingDraft,
  type ReadingInput,
} from '../../domain/readingDraft';
import { createRecordedTime } from '../../domain/recordedTime';
import { createRandomId } from '../../domain/recordIds';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRecordedTimeText } from '../../hooks/useRecordedTimeText';
import type { ScreenProps } from '../../navigation/routeParams';
import { selectNowMs, selectTimeZone } from '../../redux/clock/clockSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectLastUsedArm } from '../../redux/sessions/sessionSelectors';
import { saveEarlierSession } from '../../redux/sessions/sessionThunks';

/** Asks for the time first: below the keypad form's fields it is easily overlooked. */
export function EarlierReadingScreen({
  navigation,
}: ScreenProps<'EarlierReading'>) {
  const { t } = useTranslation(['sessions', 'common']);
  const dispatch = useAppDispatch();
  const nowMs = useAppSelector(selectNowMs);
  const timeZone = useAppSelector(selectTimeZone);
  const arm = useAppSelector(selectLastUsedArm);
  const [sessionId] = useState(createRandomId);
  const [start, setStart] = useState(() => createRecordedTime(nowMs, timeZone));
  const [isStartConfirmed, setIsStartConfirmed] = useState(false);
  const [draft, editDraft] = useReducer(
    reduceReadingDraft,
    arm,
    createEmptyDraft,
  );
  const isInFuture = useIsInFuture(start);
  const startText = useRecordedTimeText(start);
  const { discardSheet, allowRemoval } = useDiscardGuard(!isDraftEmpty(draft));

  async function saveReading(input: ReadingInput) {
    await dispatch(saveEarlierSession(sessionId, start, input));
    allowRemoval();
    if (navigation.isFocused()) {
      navigation.replace('SessionDetails', { sessionId });
    }
  }

  const header = (
    <ScreenHeader
      title={t('earlier.title')}
      subtitle={isStartConfirmed ? startText : undefined}
      navigationIcon="close"
    />
  );

  if (!isStartConfirmed) {
    return (
      <Screen
        header={header}
        footer={
          <ActionButton
            label={t('common:continue')}
            disabled={isInFuture}
            onPress={() => setIsStartConfirmed(true)}
          />
        }
      >
        <CoachBubble hasAvatar text={t('earlier.question')} />
        <DateTimeFields value={start} onChange={setStart} />
      </Screen>
    );
  }
  return (
    <>
      <ReadingForm
        header={header}
        draft={draft}
        onEdit={editDraft}
        onSave={saveReading}
      >
        <DateTimeRow value={start} onChange={setStart} />
      </ReadingForm>
      {discardSheet}
    </>
  );
}
