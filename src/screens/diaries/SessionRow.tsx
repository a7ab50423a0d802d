import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryBadge } from '../../components/bloodPressure/CategoryBadge';
import { ListRow } from '../../components/ListRow';
import {
  getSessionTime,
  SLOT_APPEARANCES,
} from '../../components/sessionDisplay';
import {
  formatBloodPressure,
  getDisplayCategory,
} from '../../domain/bloodPressure';
import type { MeasurementSession } from '../../domain/records';

export const SessionRow = memo(function SessionRowContent({
  session,
}: {
  session: MeasurementSession;
}) {
  const { t } = useTranslation(['diaries', 'bloodPressure']);
  const navigation = useNavigation();
  const { avgSys: sys, avgDia: dia, avgPulse: pulse, slot, readings } = session;
  const category = getDisplayCategory(sys, dia);
  const notes = new Set(readings.flatMap(({ note }) => note ?? []));
  const details = [
    t('bloodPressure.details', { time: getSessionTime(session), pulse }),
    ...notes,
  ];

  return (
    <ListRow
      {...SLOT_APPEARANCES[slot]}
      title={formatBloodPressure({ sys, dia })}
      subtitle={details.join('\n')}
      trailing={<CategoryBadge sys={sys} dia={dia} />}
      onPress={() =>
        navigation.navigate('SessionDetails', { sessionId: session.id })
      }
      aria-label={[
        t('bloodPressure:spokenValue', { sys, dia }),
        t(`bloodPressure:category.${category}`),
        t(`bloodPressure.slot.${slot}`),
        ...details,
      ].join(', ')}
    />
  );
});
