import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useAppSelector } from '../../redux/hooks';
import { selectIsTherapyReviewDue } from '../../redux/sleepTherapy/sleepTherapySelectors';

/** Leads to the weekly summary and its safety questions while they are unanswered. */
export function DueReviewCard() {
  const { t } = useTranslation('sleepTherapy');
  const navigation = useNavigation();
  if (!useAppSelector(selectIsTherapyReviewDue)) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        icon="clipboard-check-outline"
        tone="violet"
        title={t('review.due')}
        subtitle={t('review.dueDetail')}
        onPress={() => navigation.navigate('SleepTherapyReview')}
      />
    </RowGroup>
  );
}
