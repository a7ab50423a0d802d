import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import {
  selectRefusedFeedback,
  selectWaitingFeedbackCount,
} from '../../redux/feedback/feedbackSlice';
import { useAppSelector } from '../../redux/hooks';

export function FeedbackRow() {
  const { t } = useTranslation('feedback');
  const navigation = useNavigation();
  const refusedFeedback = useAppSelector(selectRefusedFeedback);
  const waitingCount = useAppSelector(selectWaitingFeedbackCount);
  const waitingText =
    waitingCount > 0 ? t('waiting', { count: waitingCount }) : undefined;

  return (
    <ListRow
      icon={refusedFeedback ? 'message-alert-outline' : 'message-outline'}
      title={t('row')}
      subtitle={refusedFeedback ? t('refused') : waitingText}
      onPress={() => navigation.navigate('Feedback')}
    />
  );
}
