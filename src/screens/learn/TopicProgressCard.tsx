import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Typography } from '../../components/Typography';
import type { ContentTopic } from '../../domain/learnItems';
import { summarizeProgress } from '../../domain/learnProgress';
import { useAppSelector } from '../../redux/hooks';
import {
  selectContentItems,
  selectProgressByItemId,
} from '../../redux/learn/learnSelectors';
import { spacing } from '../../theme/metrics';
import { TOPIC_APPEARANCES } from './appearances';

interface TopicProgressCardProps {
  topic: ContentTopic;
  /** False where the screen's title already names the topic. */
  hasName?: boolean;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function TopicProgressCard({
  topic,
  hasName = true,
  onPress,
  style,
}: TopicProgressCardProps) {
  const { t } = useTranslation('learn');
  const items = useAppSelector(selectContentItems);
  const progressByItemId = useAppSelector(selectProgressByItemId);
  const summary = summarizeProgress(
    items.filter(item => item.topic === topic),
    progressByItemId,
  );
  const { icon, tone } = TOPIC_APPEARANCES[topic];
  const name = t(`topics.${topic}`);
  const progressText = t('progress', { ...summary });
  return (
    <Card
      tone={tone}
      onPress={onPress}
      aria-label={`${name}, ${progressText}`}
      style={[styles.card, style]}
    >
      <Icon name={icon} size={30} color={tone} />
      <View style={styles.texts}>
        <Typography variant="label">{hasName ? name : progressText}</Typography>
        {hasName && (
          <Typography variant="caption" color="textMuted">
            {t('fraction', {
              value: summary.completedCount,
              total: summary.totalCount,
            })}
          </Typography>
        )}
      </View>
      <ProgressBar
        isOnTint
        tone={tone}
        label={progressText}
        progress={summary.completedCount / Math.max(summary.totalCount, 1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md },
  texts: { flexGrow: 1 },
});
