import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CuffIllustration } from '../../assets/illustrations/CuffIllustration';
import { PostureIllustration } from '../../assets/illustrations/PostureIllustration';
import { Card } from '../../components/Card';
import { Typography } from '../../components/Typography';
import { spacing } from '../../theme/metrics';

const TOPICS = [
  { name: 'posture', Illustration: PostureIllustration },
  { name: 'cuff', Illustration: CuffIllustration },
] as const;

/** Fits a title's longest word. With less width, the title moves below the illustration. */
const MIN_TITLE_WIDTH = 110;

export function TechniqueGuide() {
  const { t } = useTranslation('measurement');
  const { fontScale } = useWindowDimensions();
  return TOPICS.map(({ name, Illustration }) => (
    <Card key={name} style={styles.card}>
      <View style={styles.titleRow}>
        <Illustration height={96} />
        <Typography
          role="heading"
          variant="heading"
          style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
        >
          {t(`technique.${name}.title`)}
        </Typography>
      </View>
      <Typography color="textMuted">{t(`technique.${name}.body`)}</Typography>
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
