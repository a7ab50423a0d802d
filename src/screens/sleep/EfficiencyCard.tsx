import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../components/BottomSheet';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { Typography } from '../../components/Typography';
import {
  calculateMinutesInBed,
  calculateSleepEfficiency,
  calculateSleepMinutes,
  type SleepPeriod,
} from '../../domain/sleep';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme/metrics';

/** `period` is null while the answers conflict. */
export function EfficiencyCard({ period }: { period: SleepPeriod | null }) {
  const { t } = useTranslation('sleep');
  const { formatDuration } = useFormatter();
  const isNarrow = useIsNarrowLayout();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const percent = period && calculateSleepEfficiency(period);
  const percentText = percent === null ? '–' : t('percent', { percent });
  const summary = period
    ? t('efficiency.summary', {
        asleep: formatDuration(calculateSleepMinutes(period)),
        inBed: formatDuration(calculateMinutesInBed(period)),
      })
    : t('efficiency.unavailable');
  const infoIcon = (
    <Icon
      name="information-outline"
      size={isNarrow ? 24 : 18}
      color="textMuted"
    />
  );

  return (
    <>
      <Card
        aria-label={`${t('efficiency.title')} ${percentText}, ${summary}, ${t('efficiency.open')}`}
        onPress={() => setIsSheetVisible(true)}
        style={!isNarrow && styles.row}
      >
        <ProgressRing
          progress={(percent ?? 0) / 100}
          label={t('efficiency.title')}
          tone="violet"
          size={66}
        >
          <Typography variant="label" maxFontSizeMultiplier={1}>
            {percentText}
          </Typography>
        </ProgressRing>
        <View style={!isNarrow && styles.texts}>
          <View style={styles.title}>
            <Typography variant="label" style={styles.titleText}>
              {t('efficiency.title')}
            </Typography>
            {!isNarrow && infoIcon}
          </View>
          <Typography variant="caption" color="textMuted">
            {summary}
          </Typography>
        </View>
        {isNarrow && <View style={styles.cornerIcon}>{infoIcon}</View>}
      </Card>
      <BottomSheet
        visible={isSheetVisible}
        title={t('efficiency.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <Typography>{t('efficiency.explanation')}</Typography>
        <Typography>{t('efficiency.guidance')}</Typography>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titleText: { flexShrink: 1 },
  cornerIcon: { position: 'absolute', top: spacing.lg, right: spacing.lg },
});
