import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { CoachAvatar } from '../../components/CoachAvatar';
import { Typography } from '../../components/Typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/metrics';

export function ExplanationCard({
  isCorrect,
  text,
}: {
  isCorrect: boolean;
  text: string;
}) {
  const { t } = useTranslation('learn');
  const verdict = t(isCorrect ? 'quiz.correct' : 'quiz.incorrect');
  useAnnouncement(`${verdict}. ${text}`);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <CoachAvatar size={32} />
        <Typography role="heading" variant="heading" style={styles.verdict}>
          {verdict}
        </Typography>
      </View>
      <Typography color="textMuted">{text}</Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  verdict: { flex: 1 },
});
