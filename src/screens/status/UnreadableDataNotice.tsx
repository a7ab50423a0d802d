import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../redux/hooks';
import { selectHasUnreadableData } from '../../redux/records/recordsSlice';

export function UnreadableDataNotice() {
  const { t } = useTranslation('status');
  const hasUnreadableData = useAppSelector(selectHasUnreadableData);
  const [isDismissed, setIsDismissed] = useState(false);

  if (!hasUnreadableData || isDismissed) {
    return null;
  }
  return (
    <Notice
      kind="warning"
      title={t('unreadable.title')}
      message={t('unreadable.message')}
      action={{
        label: t('unreadable.dismiss'),
        onPress: () => setIsDismissed(true),
      }}
    />
  );
}
