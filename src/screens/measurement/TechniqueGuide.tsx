import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CuffIllustration } from '../../assets/illustrations/CuffIllustration';
import { PostureIllustration } from '../../assets/illustrations/PostureIllustration';
import { Card } from '../../components/Card';
import { Typography } from '../../components/Typography';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme/metrics';

const TOPICS = [
  { name: 'posture', Illustration: PostureIllustration },
  { name: 'cuff', Illustration: CuffIllustration },
] as const;

export function TechniqueGuide() {
  const { t } = useTranslation('measurement');
  const isNarrow = useIsNarrowLayout();
  return TOPICS.map(({ name, Illustration }) => (
    <Card key={name} style={styles.card}>
      <View style={[styles.titleRow, isNarrow && styles.narrowTitleRow]}>
        <Illustration height={96} />
        <Typography
          role="heading"
          variant="heading"
          style={!isNarrow && styles.title}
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
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  narrowTitleRow: { flexDirection: 'column', alignItems: 'stretch' },
  title: { flex: 1 },
});
