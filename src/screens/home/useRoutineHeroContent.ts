import { useTranslation } from 'react-i18next';
import { addDays, listDates } from '../../domain/localTime';
import { listPlannedSlots } from '../../domain/measurementPlan';
import { getLocalSlot } from '../../domain/measurementSlot';
import { isSlotOpen } from '../../domain/protocolWeek';
import { useFormatter } from '../../hooks/useFormatter';
import { selectLocalNow } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { selectProfile } from '../../redux/records/recordSelectors';
import { usePlannedSlots } from './usePlannedSlots';

/** Returns the hero's texts between protocol weeks, from `measurementFrequency`. */
export function useRoutineHeroContent() {
  const { t } = useTranslation('home');
  const { formatDate } = useFormatter();
  const now = useAppSelector(selectLocalNow);
  const profile = useAppSelector(selectProfile);
  const nextSlot = usePlannedSlots().find(({ status }) => status === 'next');
  const content = {
    overline: t('hero.noWeek'),
    title: t('hero.ready'),
    actionLabel: t('hero.measure'),
    week: undefined,
  };

  if (!profile) {
    return content;
  }
  if (nextSlot && isSlotOpen(nextSlot, now, profile)) {
    return {
      ...content,
      title: t('hero.due'),
      actionLabel: t(`hero.start.${nextSlot.slot}`),
    };
  }
  const slotDate = getLocalSlot(now, profile).date;
  const nextDate =
    nextSlot?.date ??
    listDates({ from: addDays(slotDate, 1), to: addDays(slotDate, 7) }).find(
      date =>
        listPlannedSlots(date, undefined, profile.measurementFrequency).length >
        0,
    );
  if (!nextDate) {
    return content;
  }
  const titleKey =
    nextDate === now.date
      ? 'nextToday'
      : nextDate === addDays(now.date, 1)
        ? 'nextTomorrow'
        : 'nextWeekday';
  return {
    ...content,
    title: t(`hero.${titleKey}`, {
      weekday: formatDate(nextDate, 'weekday'),
      time: profile[`${nextSlot?.slot ?? 'morning'}Time`],
    }),
  };
}
