import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { recommendationsSeen } from '../../redux/coach/conversationSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectOpenRecommendations } from '../../redux/recommendations/recommendationSelectors';
import { spacing } from '../../theme/metrics';
import { RecommendationCards } from '../recommendations/RecommendationCards';

/** `isInView` is false once newer messages have pushed the cards up; they then stay unread. */
export function ChatRecommendations({ isInView }: { isInView: boolean }) {
  const dispatch = useAppDispatch();
  const recommendations = useAppSelector(selectOpenRecommendations);

  useEffect(() => {
    if (isInView) {
      dispatch(
        recommendationsSeen(recommendations.map(({ ruleId }) => ruleId)),
      );
    }
  }, [dispatch, isInView, recommendations]);

  return recommendations.length > 0 ? (
    <View style={styles.container}>
      <RecommendationCards />
    </View>
  ) : null;
}

const styles = StyleSheet.create({ container: { paddingBottom: spacing.md } });
