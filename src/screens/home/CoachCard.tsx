import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { CoachAvatar } from '../../components/CoachAvatar';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import {
  selectDueScriptId,
  selectUnreadCount,
} from '../../redux/coach/dueScripts';
import { useAppSelector } from '../../redux/hooks';

export function CoachCard() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const dueScriptId = useAppSelector(selectDueScriptId);
  const unreadCount = useAppSelector(selectUnreadCount);
  const fallbackKey =
    unreadCount > 0 ? 'coach.recommendations' : 'coach.subtitle';
  return (
    <RowGroup>
      <ListRow
        leading={!isNarrow && <CoachAvatar />}
        title={t('coach.title')}
        subtitle={t(dueScriptId ? `coach.due.${dueScriptId}` : fallbackKey)}
        trailing={
          unreadCount > 0 && (
            <Badge tone="accent" label={t('coach.new', { unreadCount })} />
          )
        }
        onPress={() => navigation.navigate('CoachConversation')}
      />
    </RowGroup>
  );
}
