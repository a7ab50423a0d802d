import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import {
  getSessionTime,
  SLOT_APPEARANCES,
} from '../../components/sessionDisplay';
import { formatBloodPressure } from '../../domain/bloodPressure';
import type { ProtocolWeekSummary } from '../../domain/protocolWeek';
import { getSessionCountingStatus } from '../../domain/protocolWeekReview';
import type { MeasurementSession } from '../../domain/records';

interface WeekSessionRowProps {
  session: MeasurementSession;
  week: ProtocolWeekSummary;
}

export function WeekSessionRow({ session, week }: WeekSessionRowProps) {
  const { t } = useTranslation(['protocolWeek', 'bloodPressure']);
  const navigation = useNavigation();
  const status = getSessionCountingStatus(session, week);
  const isCounted = status === 'counted' || status === 'firstDay';
  const pressure = { sys: session.avgSys, dia: session.avgDia };
  const slotAndTime = `${t(`slot.${session.slot}`)} · ${getSessionTime(session)}`;
  const reason = t(`counting.${status}`);

  return (
    <ListRow
      icon={isCounted ? 'check' : SLOT_APPEARANCES[session.slot].icon}
      tone={isCounted ? 'accent' : 'neutral'}
      title={formatBloodPressure(pressure)}
      subtitle={
        status === 'counted' ? slotAndTime : `${slotAndTime}\n${reason}`
      }
      aria-label={[
        slotAndTime,
        t('bloodPressure:spokenValue', pressure),
        reason,
      ].join(', ')}
      onPress={() =>
        navigation.navigate('SessionDetails', { sessionId: session.id })
      }
    />
  );
}
