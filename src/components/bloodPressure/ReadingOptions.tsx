import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  MAX_NOTE_LENGTH,
  type ReadingDraft,
  type ReadingDraftEvent,
} from '../../domain/readingDraft';
import { spacing } from '../../theme/metrics';
import { ActionButton } from '../ActionButton';
import { BottomSheet } from '../BottomSheet';
import { Chip } from '../Chip';
import { SegmentedControl } from '../SegmentedControl';
import { TextField } from '../TextField';

const ARMS = ['left', 'right'] as const;

interface ReadingOptionsProps {
  draft: ReadingDraft;
  onEdit(event: ReadingDraftEvent): void;
}

/** The arm and the note of a reading. */
export function ReadingOptions({ draft, onEdit }: ReadingOptionsProps) {
  const { t } = useTranslation(['bloodPressure', 'common']);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  const hasNote = draft.note.trim() !== '';

  return (
    <View style={styles.row}>
      <SegmentedControl
        label={t('entry.arm')}
        options={ARMS.map(arm => ({ value: arm, label: t(`arm.${arm}`) }))}
        value={draft.arm}
        onChange={arm => onEdit({ type: 'armSelected', arm })}
        style={styles.arm}
      />
      <Chip
        icon={hasNote ? 'note-check-outline' : 'note-edit-outline'}
        label={t('note.button')}
        aria-label={t(hasNote ? 'note.edit' : 'note.title')}
        selected={hasNote}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        visible={isSheetVisible}
        title={t('note.title')}
        onClose={closeSheet}
        footer={<ActionButton label={t('common:done')} onPress={closeSheet} />}
      >
        <TextField
          autoFocus
          multiline
          label={t('note.label')}
          hint={t('note.hint')}
          maxLength={MAX_NOTE_LENGTH}
          value={draft.note}
          onChangeText={note => onEdit({ type: 'noteChanged', note })}
        />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  arm: { flexGrow: 1, maxWidth: '100%' },
});
