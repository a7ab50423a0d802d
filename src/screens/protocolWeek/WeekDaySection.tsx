import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { SLOT_APPEARANCES } from '../../components/sessionDisplay';
import { countDaysBetween, type LocalDate } from '../../domain/localTime';
import type { ProtocolWeekSummary } from '../../domain/protocolWeek';
import type { MeasurementSlot } from '../../domain/records';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../redux/hooks';
import { selectWeekSessions } from '../../redux/protocolWeek/protocolWeekSelectors';
import { WeekSessionRow } from './WeekSessionRow';

const SLOT_ORDER = ['morning', 'other', 'evening'] as const;

interface WeekDaySectionProps {
  date: LocalDate;
  week: ProtocolWeekSummary;
}

export function WeekDaySection({ date, week }: WeekDaySectionProps) {
  const { t } = useTranslation('protocolWeek');
  const { formatDate } = useFormatter();
  const sessions = useAppSelector(state =>
    selectWeekSessions(state, week.range.from),
  );
  const isReplaced = week.replacedOn !== null && date >= week.replacedOn;

  function renderSlotRows(slot: MeasurementSlot) {
    const sessionRows = sessions
      .filter(session => session.date === date && session.slot === slot)
      .map(session => (
        <WeekSessionRow key={session.id} session={session} week={week} />
      ));
    const status = week.slots.find(
      candidate => candidate.date === date && candidate.slot === slot,
    )?.status;
    // A missed slot with sessions needs no row of its own: they state the reason.
    if (
      !status ||
      status === 'completed' ||
      (status === 'missed' && sessionRows.length > 0)
    ) {
      return sessionRows;
    }
    return [
      ...sessionRows,
      <ListRow
        key={slot}
        icon={status === 'missed' ? 'minus' : SLOT_APPEARANCES[slot].icon}
        tone={status === 'next' ? SLOT_APPEARANCES[slot].tone : 'neutral'}
        title={t(`slot.${slot}`)}
        subtitle={t(`slotStatus.${isReplaced ? 'replaced' : status}`)}
      />,
    ];
  }

  return (
    <>
      <SectionHeading
        title={formatDate(date, 'weekdayDayMonth')}
        detail={t('details.day', {
          day: countDaysBetween(week.range.from, date) + 1,
        })}
      />
      <RowGroup>{SLOT_ORDER.flatMap(renderSlotRows)}</RowGroup>
    </>
  );
}
