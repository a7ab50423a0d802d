import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import type { CollectionName } from '../../domain/records';
import { useFormatter } from '../../hooks/useFormatter';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectRecordById } from '../../redux/records/recordSelectors';
import { selectSyncState } from '../../redux/sync/syncSlice';
import { resendRejectedEntry } from '../../redux/sync/syncThunks';
import { getCollection } from '../../storage/collections';
import { COLLECTION_ICONS } from './collectionIcons';
import { findEditorAction } from './editorRoutes';

const PAGE_SIZE = 20;

function RejectedEntryRow({ entryKey }: { entryKey: string }) {
  const { t } = useTranslation('profile');
  const { formatDate } = useFormatter();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [collection, id] = entryKey.split('/') as [CollectionName, string];
  const record = useAppSelector(state =>
    selectRecordById(state, collection, id),
  );
  const { save: resendEntry } = useSaveAction(() =>
    dispatch(resendRejectedEntry(collection, id)),
  );
  const editorAction = record && findEditorAction(collection, record);

  function formatSubtitle(): string | undefined {
    if (!record) {
      return t('entries.deleted');
    }
    if ('name' in record) {
      return record.name;
    }
    const date = getCollection(collection).getSortKey(record).slice(0, 10);
    return collection === 'profiles' ? undefined : formatDate(date, 'long');
  }

  return (
    <ListRow
      icon={COLLECTION_ICONS[collection]}
      tone="elevated"
      title={t(`collections.${collection}`)}
      subtitle={formatSubtitle()}
      value={editorAction ? undefined : t('entries.resend')}
      onPress={() =>
        editorAction ? navigation.dispatch(editorAction) : resendEntry()
      }
    />
  );
}

export function RejectedEntries() {
  const { t } = useTranslation('profile');
  const { rejectedKeys } = useAppSelector(selectSyncState);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (rejectedKeys.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeading title={t('entries.rejected')} />
      <Notice kind="warning" message={t('account.rejected')} />
      <RowGroup>
        {rejectedKeys.slice(0, visibleCount).map(entryKey => (
          <RejectedEntryRow key={entryKey} entryKey={entryKey} />
        ))}
      </RowGroup>
      {rejectedKeys.length > visibleCount && (
        <ActionButton
          variant="text"
          label={t('entries.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
