import { useTranslation } from 'react-i18next';
import { countDaysBetween, type LocalDate } from '../../domain/localTime';
import { findNextRoutineDate } from '../../domain/measurementPlan';
import {
  getLocalSlot,
  getPreferredDateTime,
  type MeasurementTimes,
} from '../../domain/measurementSlot';
import {
  isSlotOpen,
  PROTOCOL_DAY_COUNT,
  type SlotPosition,
} from '../../domain/protocolWeek';
import { useFormatter } from '../../hooks/useFormatter';
import { selectLocalNow } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { selectLatestProtocolWeek } from '../../redux/protocolWeek/protocolWeekSelectors';
import { selectProfile } from '../../redux/records/recordSelectors';
import { usePlannedSlots } from './usePlannedSlots';

/** Indexed by the number of days until the measurement. */
const NEXT_TITLE_KEYS = ['nextToday', 'nextTomorrow'] as const;

/** Returns the next measurement between protocol weeks, if the user has planned any. */
function useNextRoutineSlot(): SlotPosition | undefined {
  const now = useAppSelector(selectLocalNow);
  const profile = useAppSelector(selectProfile);
  const nextSlot = usePlannedSlots().find(({ status }) => status === 'next');
  if (nextSlot || !profile) {
    return nextSlot;
  }
  const date = findNextRoutineDate(
    getLocalSlot(now, profile).date,
    profile.measurementFrequency,
  );
  return date ? { date, slot: 'morning' } : undefined;
}

/** Returns the hero's texts, and the protocol week if it is active. */
export function useHeroContent() {
  const { t } = useTranslation('home');
  const { formatDate } = useFormatter();
  const now = useAppSelector(selectLocalNow);
  const profile = useAppSelector(selectProfile);
  const latestWeek = useAppSelector(selectLatestProtocolWeek);
  const nextRoutineSlot = useNextRoutineSlot();
  const week = latestWeek?.status === 'active' ? latestWeek : undefined;
  const nextSlot =
    week?.slots.find(({ status }) => status === 'next') ?? nextRoutineSlot;

  function formatOverline(date: LocalDate): string {
    if (!week) {
      return t('hero.noWeek');
    }
    const { from } = week.range;
    return date < from
      ? t('hero.weekStart', { weekday: formatDate(from, 'weekday') })
      : t('hero.weekDay', {
          day: countDaysBetween(from, date) + 1,
          dayCount: PROTOCOL_DAY_COUNT,
        });
  }

  function formatNextTitle(position: SlotPosition, times: MeasurementTimes) {
    const { date, time } = getPreferredDateTime(
      position.date,
      position.slot,
      times,
    );
    const key =
      NEXT_TITLE_KEYS[countDaysBetween(now.date, date)] ?? 'nextWeekday';
    return t(`hero.${key}`, { weekday: formatDate(date, 'weekday'), time });
  }

  if (profile && nextSlot && isSlotOpen(nextSlot, now, profile)) {
    return {
      overline: formatOverline(nextSlot.date),
      title: t('hero.due'),
      actionLabel: t(`hero.start.${nextSlot.slot}`),
      week,
    };
  }
  const weekAction =
    week && (now.date < week.range.from ? 'practice' : 'extra');
  return {
    overline: formatOverline(now.date),
    title:
      profile && nextSlot
        ? formatNextTitle(nextSlot, profile)
        : t('hero.ready'),
    actionLabel: t(`hero.${weekAction ?? 'measure'}`),
    week,
  };
}
