import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAppDispatch } from '../../redux/hooks';
import { requestSync } from '../../redux/sync/syncThunks';

export function ScriptUnavailableNotice() {
  const { t } = useTranslation(['coach', 'common']);
  const dispatch = useAppDispatch();
  return (
    <Notice
      kind="warning"
      title={t('unavailable.title')}
      message={t('unavailable.message')}
      action={{
        label: t('common:retry'),
        onPress: () => dispatch(requestSync()),
      }}
    />
  );
}
