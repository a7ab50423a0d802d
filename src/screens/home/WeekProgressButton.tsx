import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { WeekProgressDots } from '../../components/WeekProgressDots';
import type { ProtocolWeekSummary } from '../../domain/protocolWeek';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { size } from '../../theme/metrics';

export function WeekProgressButton({ week }: { week: ProtocolWeekSummary }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  return (
    <Touchable
      aria-label={t('hero.openWeek', {
        sessionCount: week.validSessionCount,
        slotCount: week.slots.length,
      })}
      style={styles.button}
      onPress={() =>
        navigation.navigate('ProtocolWeekDetails', {
          startDate: week.range.from,
        })
      }
    >
      <View style={styles.dots}>
        <WeekProgressDots onContainer slots={week.slots} />
      </View>
      {!isNarrow && (
        <Icon name="chevron-right" size={22} color="onPrimaryContainer" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.minTouchTarget,
  },
  dots: { flex: 1 },
});
