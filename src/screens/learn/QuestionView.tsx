import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Typography } from '../../components/Typography';
import type { ContentTopic } from '../../domain/learnItems';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme/metrics';
import { TOPIC_APPEARANCES } from './appearances';

interface QuestionViewProps {
  topic: ContentTopic;
  text: string;
  children: ReactNode;
}

export function QuestionView({ topic, text, children }: QuestionViewProps) {
  const { icon, tone } = TOPIC_APPEARANCES[topic];
  const isNarrow = useIsNarrowLayout();
  useAnnouncement(text);
  return (
    <>
      {!isNarrow && <IconTile icon={icon} tone={tone} />}
      <Typography role="heading" variant="title">
        {text}
      </Typography>
      <View role="radiogroup" aria-label={text} style={styles.options}>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md, marginTop: spacing.xs },
});
