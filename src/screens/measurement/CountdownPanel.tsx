import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCompactLayout } from '../../components/bloodPressure/useIsCompactLayout';
import { ProgressRing } from '../../components/ProgressRing';
import { Typography } from '../../components/Typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/metrics';

interface CountdownPanelProps {
  time: string;
  progress: number;
  caption: string;
  heading?: string;
  body: string;
  isSmall?: boolean;
}

export function CountdownPanel({
  time,
  progress,
  caption,
  heading,
  body,
  isSmall = false,
}: CountdownPanelProps) {
  const { t } = useTranslation('measurement');
  const hasLargeRing = !useIsCompactLayout() && !isSmall;
  useAnnouncement(body);

  return (
    <View style={[styles.panel, hasLargeRing && styles.largePanel]}>
      <ProgressRing
        progress={progress}
        label={t('remainingTime', { time })}
        size={hasLargeRing ? 248 : 164}
        strokeWidth={hasLargeRing ? 12 : 10}
        hasTintedCenter={hasLargeRing}
      >
        <Typography variant={hasLargeRing ? 'displayLarge' : 'numeral'}>
          {time}
        </Typography>
        <Typography
          variant={hasLargeRing ? 'body' : 'caption'}
          color="textMuted"
          maxFontSizeMultiplier={1.2}
        >
          {caption}
        </Typography>
      </ProgressRing>
      <View style={styles.texts}>
        {heading ? (
          <Typography role="heading" variant="title" align="center">
            {heading}
          </Typography>
        ) : null}
        <Typography color="textMuted" align="center">
          {body}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  largePanel: { gap: spacing.xxl },
  texts: { alignSelf: 'stretch', gap: spacing.sm },
});
