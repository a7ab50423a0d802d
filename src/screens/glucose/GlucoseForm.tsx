import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { DateTimeRow } from '../../components/DateTimeRow';
import { IconButton } from '../../components/IconButton';
import { Keypad } from '../../components/Keypad';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { parseGlucoseInput } from '../../domain/glucose';
import { createRandomId } from '../../domain/recordIds';
import type { GlucoseEntry } from '../../domain/records';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { selectGlucoseUnit } from '../../redux/glucose/glucoseSelectors';
import { useAppSelector } from '../../redux/hooks';
import { ContextSelector } from './ContextSelector';
import { GlucoseValueField } from './GlucoseValueField';
import { MeterLimitButton } from './MeterLimitButton';
import { UnitConfirmationSheet } from './UnitConfirmationSheet';
import { useGlucoseDraft } from './useGlucoseDraft';
import { useGlucoseSubmit } from './useGlucoseSubmit';

/** Edits `entry`, or creates an entry without it. */
export function GlucoseForm({ entry }: { entry?: GlucoseEntry }) {
  const { t } = useTranslation(['glucose', 'common']);
  const navigation = useNavigation();
  const unit = useAppSelector(selectGlucoseUnit);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [entryId] = useState(() => entry?.id ?? createRandomId());
  const draft = useGlucoseDraft(entry);
  const { discardSheet, allowRemoval } = useDiscardGuard(draft.hasChanges);
  const submission = useGlucoseSubmit(entryId, draft, allowRemoval);
  const { deleteWithUndo, isDeleting } = useDeleteWithUndo('glucoseEntries');
  useAnnouncement(submission.error);

  // On a small phone, the value and its error can be scrolled out of view.
  function scrollToValue() {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function appendKey(key: string) {
    scrollToValue();
    draft.appendKey(key);
  }

  async function deleteEntry(storedEntry: GlucoseEntry) {
    if (
      (await deleteWithUndo(storedEntry, t('entry.deleted'))) &&
      navigation.isFocused()
    ) {
      allowRemoval();
      navigation.goBack();
    }
  }

  return (
    <Screen
      scrollRef={scrollRef}
      contentStyle={styles.content}
      header={
        <ScreenHeader
          title={t('title')}
          navigationIcon="close"
          trailing={
            entry && (
              <IconButton
                icon="trash-can-outline"
                label={t('entry.delete')}
                disabled={isDeleting}
                onPress={() => deleteEntry(entry)}
              />
            )
          }
        />
      }
      footer={
        <>
          {/* mg/dL needs the decimal key too: without it, 6.4 would be saved as 64. */}
          <Keypad
            onDigit={appendKey}
            onBackspace={() => {
              scrollToValue();
              draft.deleteLastKey();
            }}
            decimalKey={{
              label: t('decimalSeparator'),
              onPress: () => appendKey('.'),
            }}
          />
          <ActionButton
            label={t('common:save')}
            loading={submission.isSaving}
            onPress={() => {
              scrollToValue();
              submission.submitDraft();
            }}
          />
        </>
      }
    >
      <GlucoseValueField
        text={draft.text}
        valueMmol={
          draft.unchangedValueMmol ?? parseGlucoseInput(draft.text, unit)
        }
        isSelected={draft.isTextSelected}
        error={submission.error}
      />
      <ContextSelector value={draft.context} onChange={draft.setContext} />
      <DateTimeRow value={draft.time} onChange={draft.setTime} />
      {!entry && <MeterLimitButton />}
      <UnitConfirmationSheet
        visible={submission.isConfirmingUnit}
        text={draft.text}
        onConfirm={submission.submitInUnit}
        onClose={submission.closeUnitConfirmation}
      />
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
});
