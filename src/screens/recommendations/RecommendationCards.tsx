import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../redux/hooks';
import { selectOpenRecommendations } from '../../redux/recommendations/recommendationSelectors';
import { spacing } from '../../theme/metrics';
import { RecommendationCard } from './RecommendationCard';

/** The highest priority comes last, since the chat opens scrolled to its end. */
export function RecommendationCards() {
  const recommendations = useAppSelector(selectOpenRecommendations);
  if (recommendations.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      {[...recommendations].reverse().map(recommendation => (
        <RecommendationCard
          key={recommendation.ruleId}
          recommendation={recommendation}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md } });
