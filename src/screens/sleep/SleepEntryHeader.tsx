import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { addDays, type LocalDate } from '../../domain/localTime';
import { useFormatter } from '../../hooks/useFormatter';
import { usePicker } from '../../hooks/usePicker';
import { selectToday } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { selectIsHistoryLoaded } from '../../redux/records/recordsSlice';
import { selectLastNightDate } from '../../redux/sleep/sleepSelectors';

/** Older entries may still be loading, and a new entry would replace them unseen. */
const PRELOADED_DAY_COUNT = 60;

interface SleepEntryHeaderProps {
  date: LocalDate;
  onDateChange(date: LocalDate): void;
}

export function SleepEntryHeader({
  date,
  onDateChange,
}: SleepEntryHeaderProps) {
  const { t } = useTranslation('sleep');
  const { formatDate } = useFormatter();
  const { picker, openPicker } = usePicker();
  const today = useAppSelector(selectToday);
  const isLastNight = useAppSelector(selectLastNightDate) === date;
  const isHistoryLoaded = useAppSelector(selectIsHistoryLoaded);

  return (
    <>
      <ScreenHeader
        navigationIcon="close"
        title={
          isLastNight
            ? t('lastNight')
            : t('nightTitle', { date: formatDate(date, 'weekday') })
        }
        subtitle={isLastNight ? undefined : formatDate(date, 'long')}
        trailing={
          <IconButton
            icon="calendar-outline"
            label={t('form.chooseNight')}
            onPress={() =>
              openPicker({
                mode: 'date',
                title: t('form.riseDate'),
                value: date,
                minimumDate: isHistoryLoaded
                  ? undefined
                  : addDays(today, -PRELOADED_DAY_COUNT),
                maximumDate: today,
                onConfirm: onDateChange,
              })
            }
          />
        }
      />
      {picker}
    </>
  );
}
