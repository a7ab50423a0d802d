import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import {
  selectRefusedFeedback,
  selectPendingFeedbackCount,
} from '../../redux/feedback/feedbackSlice';
import { useAppSelector } from '../../redux/hooks';

export function FeedbackRow() {
  const { t } = useTranslation('feedback');
  const navigation = useNavigation();
  const refusedFeedback = useAppSelector(selectRefusedFeedback);
  const pendingCount = useAppSelector(selectPendingFeedbackCount);
  const pendingText =
    pendingCount > 0 ? t('waiting', { count: pendingCount }) : undefined;

  return (
    <ListRow
      icon={refusedFeedback ? 'message-alert-outline' : 'message-outline'}
      title={t('row')}
      subtitle={refusedFeedback ? t('refused') : pendingText}
      onPress={() => navigation.navigate('Feedback')}
    />
  );
}
