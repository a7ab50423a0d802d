import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { PickerField } from '../../components/PickerField';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';
import type { LocalTime } from '../../domain/localTime';
import {
  calculateAverageSleepMinutes,
  getSleepClockTimes,
} from '../../domain/sleep';
import {
  BASELINE_ENTRY_COUNT,
  buildSleepWindow,
  calculateInitialWindow,
  MIN_WINDOW_MINUTES,
} from '../../domain/sleepTherapy';
import { useFormatter } from '../../hooks/useFormatter';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectBaselineEntries } from '../../redux/sleepTherapy/sleepTherapySelectors';
import {
  startTherapy,
  type TherapyReminders,
} from '../../redux/sleepTherapy/sleepTherapyThunks';
import { BaselineCard } from './BaselineProgress';
import { ReminderToggles } from './ReminderToggles';
import { WindowHero } from './WindowHero';

const DEFAULT_RISE_TIME = '07:00';

export interface StartChoices extends TherapyReminders {
  /** Null until chosen; the latest entry's rise time applies then. */
  riseTime: LocalTime | null;
}

export const DEFAULT_START_CHOICES: StartChoices = {
  riseTime: null,
  hasBedtimeReminder: false,
  hasMorningReminder: false,
};

interface StartStepProps {
  choices: StartChoices;
  onChoicesChange(choices: StartChoices): void;
  hasDoctorApproval: boolean;
  onBack(): void;
  onStarted(): void;
}

export function StartStep({
  choices,
  onChoicesChange,
  hasDoctorApproval,
  onBack,
  onStarted,
}: StartStepProps) {
  const { t } = useTranslation('sleepTherapy');
  const dispatch = useAppDispatch();
  const { formatDuration } = useFormatter();
  const entries = useAppSelector(selectBaselineEntries);
  const latestEntry = entries.at(-1);
  const riseTime =
    choices.riseTime ??
    (latestEntry
      ? getSleepClockTimes(latestEntry).riseTime
      : DEFAULT_RISE_TIME);
  const { save, isSaving } = useSaveAction(async () => {
    await dispatch(startTherapy({ ...choices, riseTime, hasDoctorApproval }));
    onStarted();
  });
  const windowMinutes = calculateInitialWindow(entries);
  const sleepMinutes = calculateAverageSleepMinutes(entries);

  return (
    <Screen
      header={<ScreenHeader title={t('start.title')} onNavigate={onBack} />}
      footer={
        <ActionButton
          label={t('start.action')}
          disabled={windowMinutes === null}
          loading={isSaving}
          onPress={() => save()}
        />
      }
    >
      <PickerField
        mode="time"
        label={t('start.riseTime')}
        hint={t('start.riseTimeHint')}
        value={riseTime}
        onChange={time => onChoicesChange({ ...choices, riseTime: time })}
      />
      {windowMinutes === null || sleepMinutes === null ? (
        <BaselineCard entryCount={entries.length} />
      ) : (
        <>
          <WindowHero
            overline={t('window.first')}
            window={buildSleepWindow(riseTime, windowMinutes)}
            detail={t('window.inBed', {
              duration: formatDuration(windowMinutes),
            })}
          />
          <Typography variant="caption" color="textMuted">
            {t('start.average', {
              total: BASELINE_ENTRY_COUNT,
              duration: formatDuration(sleepMinutes),
            })}
            {sleepMinutes < MIN_WINDOW_MINUTES &&
              ` ${t('start.minimum', { duration: formatDuration(MIN_WINDOW_MINUTES) })}`}
          </Typography>
        </>
      )}
      <ReminderToggles
        reminders={choices}
        onChange={changes => onChoicesChange({ ...choices, ...changes })}
      />
    </Screen>
  );
}
