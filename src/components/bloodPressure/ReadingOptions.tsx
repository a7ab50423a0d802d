import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  MAX_NOTE_LENGTH,
  type ReadingDraft,
  type ReadingDraftEvent,
} from '../../domain/readingDraft';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useScaledWindow } from '../../hooks/useScaledWindow';
import { spacing } from '../../theme/metrics';
import { ActionButton } from '../ActionButton';
import { BottomSheet } from '../BottomSheet';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { SegmentedControl } from '../SegmentedControl';
import { TextField } from '../TextField';

const ARMS = ['left', 'right'] as const;

/** Below this scaled window width, the arms and a labelled note button need two rows. */
const MIN_LABELLED_NOTE_WIDTH = 340;

interface ReadingOptionsProps {
  draft: ReadingDraft;
  onEdit(event: ReadingDraftEvent): void;
}

/** The arm and the note of a reading. */
export function ReadingOptions({ draft, onEdit }: ReadingOptionsProps) {
  const { t } = useTranslation(['bloodPressure', 'common']);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  const openSheet = () => setIsSheetVisible(true);
  const isNarrow = useIsNarrowLayout();
  const { scaledWidth } = useScaledWindow();
  const hasNote = draft.note.trim() !== '';
  const noteIcon = hasNote ? 'note-check-outline' : 'note-edit-outline';
  const noteLabel = t(hasNote ? 'note.edit' : 'note.title');

  return (
    <View style={styles.row}>
      <SegmentedControl
        label={t('entry.arm')}
        options={ARMS.map(arm => ({
          value: arm,
          label: t(isNarrow ? `armShort.${arm}` : `arm.${arm}`),
          accessibilityLabel: t(`arm.${arm}`),
        }))}
        value={draft.arm}
        onChange={arm => onEdit({ type: 'armSelected', arm })}
        style={styles.arm}
      />
      {scaledWidth < MIN_LABELLED_NOTE_WIDTH ? (
        <IconButton
          icon={noteIcon}
          label={noteLabel}
          variant={hasNote ? 'primary' : 'secondary'}
          onPress={openSheet}
        />
      ) : (
        <Chip
          icon={noteIcon}
          label={t('note.button')}
          aria-label={noteLabel}
          selected={hasNote}
          onPress={openSheet}
        />
      )}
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
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  arm: { flexGrow: 1, maxWidth: '100%' },
});
