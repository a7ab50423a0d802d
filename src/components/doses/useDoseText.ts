import { useTranslation } from 'react-i18next';
import { isDoseDue, type Dose } from '../../domain/doses';
import { findSnoozeTriggerAtMs } from '../../domain/doseSnooze';
import { toLocalDateTime } from '../../domain/localTime';
import { useFormatter } from '../../hooks/useFormatter';
import { selectNowMs, selectTimeZone } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { selectSnoozes } from '../../redux/reminders/remindersSlice';
import { useCanRemind } from './useCanRemind';

export function useDoseText() {
  const { t } = useTranslation('doses');
  const formatter = useFormatter();
  const nowMs = useAppSelector(selectNowMs);
  const timeZone = useAppSelector(selectTimeZone);
  const snoozes = useAppSelector(selectSnoozes);
  const canRemind = useCanRemind();

  function formatNames(doses: readonly Dose[]): string {
    return formatter.formatList(doses.map(({ name }) => name));
  }

  /** Returns "5 mg · Quantity ½", without the parts that are not set. */
  function formatAmount({ doseText, quantity }: Dose): string {
    return [
      doseText,
      quantity &&
        t('quantity', { quantity: formatter.formatQuantity(quantity) }),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  /** Returns null unless a snooze of `dose` is still to fire. */
  function formatSnooze(dose: Dose): string | null {
    const triggerAtMs = findSnoozeTriggerAtMs(dose, snoozes);
    return canRemind(dose) && triggerAtMs !== null && triggerAtMs > nowMs
      ? t('status.snoozed', {
          time: toLocalDateTime(new Date(triggerAtMs), timeZone).time,
        })
      : null;
  }

  function formatStatus(dose: Dose): string {
    if (dose.takenAt) {
      const { date, time } = toLocalDateTime(new Date(dose.takenAt), timeZone);
      return date === dose.date
        ? t('status.takenAt', { time })
        : t('status.takenOn', {
            time,
            date: formatter.formatDate(date, 'dayMonthShort'),
          });
    }
    if (dose.status !== 'pending') {
      return t(`status.${dose.status}`);
    }
    return (
      formatSnooze(dose) ??
      t(isDoseDue(dose, nowMs) ? 'status.due' : 'status.upcoming', {
        time: dose.time,
      })
    );
  }

  /** Returns a button's label, and an accessible name that tells the doses apart. */
  function getActionLabels(
    action: 'take' | 'skip' | 'snooze',
    doses: readonly Dose[],
  ) {
    const pluralKey = doses.length === 2 ? 'takeBoth' : 'takeAll';
    const label = t(
      `action.${action === 'take' && doses.length > 1 ? pluralKey : action}`,
    );
    return {
      label,
      'aria-label': t('action.label', {
        action: label,
        names: formatNames(doses),
        time: doses[0]?.time,
      }),
    };
  }

  return {
    formatAmount,
    formatNames,
    formatSnooze,
    formatStatus,
    getActionLabels,
  };
}
