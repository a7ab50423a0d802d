import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordedTime } from '../domain/recordedTime';
import { useRecordedTimeText } from '../hooks/useRecordedTimeText';
import { useSaveAction } from '../hooks/useSaveAction';
import { ActionButton } from './ActionButton';
import { BottomSheet } from './BottomSheet';
import { DateTimeFields, useIsInFuture } from './DateTimeFields';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

interface DateTimeRowProps {
  value: RecordedTime;
  /** Never called with a future or unchanged value. A rejection keeps the sheet open. */
  onChange(value: RecordedTime): void | Promise<unknown>;
}

export function DateTimeRow({ value, onChange }: DateTimeRowProps) {
  const { t } = useTranslation(['sessions', 'common']);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [draft, setDraft] = useState(value);
  const isInFuture = useIsInFuture(draft);
  const valueText = useRecordedTimeText(value);
  const { save, isSaving } = useSaveAction(async () => {
    if (draft.epochMs !== value.epochMs) {
      await onChange(draft);
    }
    setIsSheetVisible(false);
  });

  function openSheet() {
    setDraft(value);
    setIsSheetVisible(true);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="clock-outline"
          tone="blue"
          title={valueText}
          subtitle={t('dateTime.label')}
          onPress={openSheet}
        />
      </RowGroup>
      <BottomSheet
        visible={isSheetVisible}
        title={t('dateTime.label')}
        onClose={() => setIsSheetVisible(false)}
        footer={
          <ActionButton
            label={t('common:done')}
            disabled={isInFuture}
            loading={isSaving}
            onPress={() => save()}
          />
        }
      >
        <DateTimeFields value={draft} onChange={setDraft} />
      </BottomSheet>
    </>
  );
}
