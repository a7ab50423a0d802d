import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import type { SleepWindow, TherapyWeek } from '../../domain/sleepTherapy';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme/metrics';

interface WindowHeroProps {
  overline: string;
  window: SleepWindow;
  detail: string;
  onPress?(): void;
}

export function WindowHero({
  overline,
  window,
  detail,
  onPress,
}: WindowHeroProps) {
  const { t } = useTranslation('sleepTherapy');
  const content = (
    <HeroCard
      titleVariant="display"
      overline={overline}
      title={t('window.range', { ...window })}
    >
      <View style={styles.row}>
        <Typography
          variant="caption"
          color="onPrimaryContainer"
          style={styles.detail}
        >
          {detail}
        </Typography>
        {onPress && (
          <Icon name="chevron-right" size={24} color="onPrimaryContainer" />
        )}
      </View>
    </HeroCard>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()}>{content}</Touchable>
  ) : (
    <View accessible>{content}</View>
  );
}

interface WeekHeroProps {
  week: TherapyWeek;
  onPress?(): void;
}

export function WeekHero({ week, onPress }: WeekHeroProps) {
  const { t } = useTranslation('sleepTherapy');
  const { formatDuration } = useFormatter();
  const { weekNumber, windowMinutes, changeMinutes } = week;

  function describeChange() {
    if (weekNumber === 1) {
      return t('window.inBed', { duration: formatDuration(windowMinutes) });
    }
    if (changeMinutes === 0) {
      return t('window.same');
    }
    return t(changeMinutes > 0 ? 'window.longer' : 'window.shorter', {
      count: Math.abs(changeMinutes),
    });
  }

  return (
    <WindowHero
      overline={t('window.overline', { week: weekNumber })}
      window={week.window}
      detail={describeChange()}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.sm },
  detail: { flex: 1 },
});
