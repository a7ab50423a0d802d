import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BreathingGuide } from '../../components/BreathingGuide';
import { ProgressRing } from '../../components/ProgressRing';
import { Typography } from '../../components/Typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { spacing } from '../../theme/metrics';

interface CountdownPanelProps {
  time: string;
  progress: number;
  caption?: string;
  /** If set, a breathing guide at this elapsed time replaces `caption`. */
  breathingSeconds?: number;
  heading?: string;
  body: string;
  /** Spoken by the screen reader before `body`. */
  announcement?: string;
  isSmall?: boolean;
}

export function CountdownPanel({
  time,
  progress,
  caption,
  breathingSeconds,
  heading,
  body,
  announcement,
  isSmall = false,
}: CountdownPanelProps) {
  const { t } = useTranslation('measurement');
  const hasLargeRing = !useIsCompactLayout() && !isSmall;
  useAnnouncement(announcement ? `${announcement} ${body}` : body);
  const timeText = (
    <Typography variant={hasLargeRing ? 'displayLarge' : 'numeral'}>
      {time}
    </Typography>
  );

  return (
    <View style={[styles.panel, hasLargeRing && styles.largePanel]}>
      <ProgressRing
        progress={progress}
        label={t('remainingTime', { time })}
        size={hasLargeRing ? 248 : 164}
        strokeWidth={hasLargeRing ? 12 : 10}
        hasTintedCenter={hasLargeRing && breathingSeconds === undefined}
      >
        {breathingSeconds === undefined ? (
          <>
            {timeText}
            <Typography
              variant={hasLargeRing ? 'body' : 'caption'}
              color="textMuted"
              maxFontSizeMultiplier={hasLargeRing ? 1.2 : 1}
            >
              {caption}
            </Typography>
          </>
        ) : (
          <BreathingGuide
            elapsedSeconds={breathingSeconds}
            size={hasLargeRing ? 212 : 138}
          >
            {timeText}
          </BreathingGuide>
        )}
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
