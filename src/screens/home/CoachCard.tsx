import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { CoachAvatar } from '../../components/CoachAvatar';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { selectDueScriptId } from '../../redux/coach/dueScripts';
import { useAppSelector } from '../../redux/hooks';

export function CoachCard() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const dueScriptId = useAppSelector(selectDueScriptId);
  return (
    <RowGroup>
      <ListRow
        leading={<CoachAvatar />}
        title={t('coach.title')}
        subtitle={t(
          dueScriptId ? `coach.due.${dueScriptId}` : 'coach.subtitle',
        )}
        trailing={dueScriptId && <Badge tone="accent" label={t('coach.new')} />}
        onPress={() => navigation.navigate('CoachConversation')}
      />
    </RowGroup>
  );
}
