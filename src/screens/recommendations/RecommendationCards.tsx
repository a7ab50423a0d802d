import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../redux/hooks';
import { selectOpenRecommendations } from '../../redux/recommendations/recommendationSelectors';
import { spacing } from '../../theme/metrics';
import { RecommendationCard } from './RecommendationCard';

/** Renders nothing without open recommendations. */
export function RecommendationCards() {
  const recommendations = useAppSelector(selectOpenRecommendations);
  if (recommendations.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      {recommendations.map(recommendation => (
        <RecommendationCard
          key={recommendation.ruleId}
          recommendation={recommendation}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md } });
