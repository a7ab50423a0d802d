import { useTranslation } from 'react-i18next';
import { ReadingForm } from '../../components/bloodPressure/ReadingForm';
import {
  READINGS_PER_SESSION,
  type StepOf,
} from '../../domain/measurementStep';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch } from '../../redux/hooks';
import { saveFlowReading } from '../../redux/measurement/measurementThunks';
import { CoachHint } from './CoachHint';
import { FlowHeader } from './FlowHeader';
import { useSendEvent } from './useSendEvent';

export function EntryStep({ step }: { step: StepOf<'entry'> }) {
  const { t } = useTranslation('measurement');
  const dispatch = useAppDispatch();
  const sendEvent = useSendEvent();
  const { purpose, readingIndex, draft } = step;
  const title = t(`entry.title.${purpose}`, {
    number: readingIndex + 1,
    total: READINGS_PER_SESSION,
  });
  const ordinal = readingIndex === 0 ? 'first' : 'second';
  const hint = t(`entry.hint.${purpose === 'regular' ? ordinal : purpose}`);
  useAnnouncement(`${title}. ${hint}`);

  return (
    <ReadingForm
      header={
        purpose === 'correction' ? (
          <FlowHeader title={title} navigationIcon="back" />
        ) : (
          <FlowHeader
            title={title}
            stage={readingIndex === 0 ? 'firstReading' : 'secondReading'}
          />
        )
      }
      draft={draft}
      onEdit={edit => sendEvent({ type: 'draftEdited', readingIndex, edit })}
      onSave={input => dispatch(saveFlowReading(readingIndex, input))}
    >
      <CoachHint text={hint} />
    </ReadingForm>
  );
}
