import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CoachAvatar } from '../../components/CoachAvatar';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';

export function CoachCard() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        leading={<CoachAvatar />}
        title={t('coach.title')}
        subtitle={t('coach.subtitle')}
        onPress={() => navigation.navigate('CoachConversation')}
      />
    </RowGroup>
  );
}
