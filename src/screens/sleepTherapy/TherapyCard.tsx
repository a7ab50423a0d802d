import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { BASELINE_ENTRY_COUNT } from '../../domain/sleepTherapy';
import { useAppSelector } from '../../redux/hooks';
import {
  selectBaselineEntries,
  selectIsTherapyReviewDue,
  selectTherapyProgress,
} from '../../redux/sleepTherapy/sleepTherapySelectors';
import { spacing } from '../../theme/metrics';
import { BaselineProgress } from './BaselineProgress';
import { DueReviewCard } from './DueReviewCard';
import { WeekHero } from './WindowHero';

/** The therapy's entry point in the sleep diary. */
export function TherapyCard() {
  const { t } = useTranslation('sleepTherapy');
  const navigation = useNavigation();
  const progress = useAppSelector(selectTherapyProgress);
  const entryCount = useAppSelector(selectBaselineEntries).length;
  const openTherapy = () => navigation.navigate('SleepTherapy');
  const isActive = progress?.status === 'active';
  const isReviewDue = useAppSelector(selectIsTherapyReviewDue);

  if (isActive || isReviewDue) {
    return (
      <View style={styles.cards}>
        {isActive && (
          <WeekHero week={progress.currentWeek} onPress={openTherapy} />
        )}
        <DueReviewCard />
      </View>
    );
  }

  const isReady = entryCount >= BASELINE_ENTRY_COUNT;
  const invitationKey = isReady ? 'card.ready' : 'card.invitation';
  const endKey =
    progress?.status === 'finished' ? 'card.finished' : 'card.stopped';
  return (
    <RowGroup>
      <ListRow
        icon="bed-clock"
        tone="violet"
        title={t('title')}
        subtitle={t(progress ? endKey : invitationKey)}
        onPress={openTherapy}
      />
      {!progress && !isReady && (
        <View style={styles.progress}>
          <BaselineProgress entryCount={entryCount} />
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  progress: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
});
