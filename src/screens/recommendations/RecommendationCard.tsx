import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/BottomSheet';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { displayToast } from '../../components/toast';
import { Typography } from '../../components/Typography';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useAppDispatch } from '../../redux/hooks';
import type { OpenRecommendation } from '../../redux/recommendations/recommendationSelectors';
import {
  dismissRecommendation,
  followRecommendation,
} from '../../redux/recommendations/recommendationThunks';
import { deleteRecord } from '../../redux/records/recordThunks';
import { spacing } from '../../theme/metrics';

interface RecommendationCardProps {
  recommendation: OpenRecommendation;
}

export function RecommendationCard({
  recommendation,
}: RecommendationCardProps) {
  const { t } = useTranslation(['recommendations', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const [isReasonVisible, setIsReasonVisible] = useState(false);
  const { title, text, reason, actionLabel, route } = recommendation;

  const { save: followCard } = useSaveAction(async () => {
    await dispatch(followRecommendation(recommendation));
    const [name, params] = route;
    navigation.dispatch(CommonActions.navigate(name, params, { pop: true }));
  });
  const { save: restoreCard } = useSaveAction((responseId: string) =>
    dispatch(deleteRecord('recommendations', responseId)),
  );
  const { save: dismissCard } = useSaveAction(async () => {
    const { id } = await dispatch(dismissRecommendation(recommendation));
    displayToast({
      kind: 'info',
      message: t('dismissed'),
      action: { label: t('common:undo'), onPress: () => restoreCard(id) },
    });
  });

  const heading = (
    <View style={!isNarrow && styles.heading}>
      <Typography variant="label" role="heading">
        {title}
      </Typography>
      <Typography variant="caption" color="textMuted">
        {t('subtitle')}
      </Typography>
    </View>
  );

  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon="lightbulb-on-outline" tone="accent" />
        {!isNarrow && heading}
        <View style={styles.dismissButton}>
          <IconButton
            icon="close"
            variant="plain"
            label={t('dismiss', { title })}
            onPress={dismissCard}
          />
        </View>
      </View>
      {isNarrow && heading}
      <Typography>{text}</Typography>
      <View style={styles.buttons}>
        <ActionButton
          compact
          label={actionLabel}
          onPress={followCard}
          style={styles.button}
        />
        <ActionButton
          compact
          variant="secondary"
          label={t('why')}
          aria-label={t('whyLabel', { title })}
          onPress={() => setIsReasonVisible(true)}
          style={styles.button}
        />
      </View>
      <BottomSheet
        visible={isReasonVisible}
        title={t('why')}
        onClose={() => setIsReasonVisible(false)}
      >
        <Typography>{reason}</Typography>
        <Typography variant="caption" color="textMuted">
          {t('disclaimer')}
        </Typography>
      </BottomSheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  heading: { flex: 1 },
  dismissButton: { marginHorizontal: -spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
