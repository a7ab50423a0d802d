import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Typography } from '../../components/Typography';
import { estimateMinutes } from '../../domain/learnItems';
import {
  getResumePageIndex,
  isInProgress,
  type CourseItem,
} from '../../domain/learnProgress';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useAppSelector } from '../../redux/hooks';
import { selectItemProgress } from '../../redux/learn/learnSelectors';
import { spacing } from '../../theme/metrics';
import { LessonPicture } from './LessonPicture';
import { useContentText } from './useContentText';

export function SuggestionCard({ item }: { item: CourseItem }) {
  const { t } = useTranslation('learn');
  const getText = useContentText();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const progress = useAppSelector(state => selectItemProgress(state, item.id));
  const lesson = item.type === 'lesson' ? item : undefined;
  const pageIndex = lesson ? getResumePageIndex(lesson, progress) : 0;
  const isStarted = isInProgress(progress);
  const overline = t(`suggestion.${isStarted ? 'continue' : item.type}`, {
    minutes: estimateMinutes(item),
  });
  const title = getText(item.title);
  return (
    <Card
      large
      aria-label={`${overline}, ${title}`}
      onPress={() => navigation.navigate('ContentItem', { itemId: item.id })}
      style={styles.card}
    >
      <View style={styles.texts}>
        <Typography variant="caption" color="textMuted">
          {overline}
        </Typography>
        <Typography variant="heading">{title}</Typography>
        {lesson && isStarted && (
          <View style={styles.progress}>
            <ProgressBar
              progress={pageIndex / lesson.pages.length}
              label={t('lesson.position', {
                page: pageIndex + 1,
                total: lesson.pages.length,
              })}
            />
          </View>
        )}
      </View>
      {isNarrow ? (
        <Icon name="chevron-right" size={22} color="textMuted" />
      ) : (
        <View style={styles.picture}>
          <LessonPicture
            topic={item.topic}
            picture={lesson?.pages[pageIndex]?.picture}
            height={96}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  texts: { flex: 1, gap: spacing.xs },
  progress: { marginTop: spacing.sm },
  picture: { width: '38%' },
});
