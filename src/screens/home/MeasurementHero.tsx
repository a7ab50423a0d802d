import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { HeroCard } from '../../components/HeroCard';
import { countDaysBetween } from '../../domain/localTime';
import { isSlotOpen, PROTOCOL_DAY_COUNT } from '../../domain/protocolWeek';
import { useFormatter } from '../../hooks/useFormatter';
import { selectLocalNow } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { selectHasUnfinishedMeasurement } from '../../redux/measurement/measurementSelectors';
import { selectLatestProtocolWeek } from '../../redux/protocolWeek/protocolWeekSelectors';
import { selectProfile } from '../../redux/records/recordSelectors';
import { useRoutineHeroContent } from './useRoutineHeroContent';
import { WeekProgressButton } from './WeekProgressButton';

function useHeroContent() {
  const { t } = useTranslation('home');
  const { formatDate } = useFormatter();
  const now = useAppSelector(selectLocalNow);
  const profile = useAppSelector(selectProfile);
  const week = useAppSelector(selectLatestProtocolWeek);
  const routineContent = useRoutineHeroContent();
  const nextSlot = week?.slots.find(({ status }) => status === 'next');

  if (!profile || !week || !nextSlot) {
    return routineContent;
  }

  const { range } = week;
  const formatWeekDay = (date: string) =>
    t('hero.weekDay', {
      day: countDaysBetween(range.from, date) + 1,
      dayCount: PROTOCOL_DAY_COUNT,
    });

  if (isSlotOpen(nextSlot, now, profile)) {
    return {
      overline: formatWeekDay(nextSlot.date),
      title: t('hero.due'),
      actionLabel: t(`hero.start.${nextSlot.slot}`),
      week,
    };
  }

  const hasStarted = range.from <= now.date;
  return {
    overline: hasStarted
      ? formatWeekDay(now.date)
      : t('hero.weekStart', { weekday: formatDate(range.from, 'weekday') }),
    title: t(
      nextSlot.date === now.date ? 'hero.nextToday' : 'hero.nextTomorrow',
      { time: profile[`${nextSlot.slot}Time`] },
    ),
    actionLabel: t(hasStarted ? 'hero.extra' : 'hero.practice'),
    week,
  };
}

export function MeasurementHero() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const hasUnfinishedMeasurement = useAppSelector(
    selectHasUnfinishedMeasurement,
  );
  const { overline, title, actionLabel, week } = useHeroContent();

  return (
    <HeroCard overline={overline} title={title}>
      {week && <WeekProgressButton week={week} />}
      <ActionButton
        compact
        variant="onContainer"
        label={hasUnfinishedMeasurement ? t('hero.resume') : actionLabel}
        onPress={() => navigation.navigate('Measurement')}
      />
    </HeroCard>
  );
}
