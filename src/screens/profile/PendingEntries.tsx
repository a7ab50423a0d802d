import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../redux/hooks';
import { selectSyncState } from '../../redux/sync/syncSlice';
import { COLLECTION_NAMES } from '../../storage/collections';
import { COLLECTION_ICONS } from './collectionIcons';

export function PendingEntries() {
  const { t } = useTranslation('profile');
  const { formatNumber } = useFormatter();
  const { pendingCounts } = useAppSelector(selectSyncState);
  const collections = COLLECTION_NAMES.filter(name => pendingCounts[name]);
  if (collections.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeading title={t('entries.pending')} />
      <RowGroup>
        {collections.map(collection => (
          <ListRow
            key={collection}
            icon={COLLECTION_ICONS[collection]}
            title={t(`collections.${collection}`)}
            value={formatNumber(pendingCounts[collection] ?? 0)}
          />
        ))}
      </RowGroup>
    </>
  );
}
