import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import {
  getNextField,
  READING_FIELDS,
  type ReadingDraft,
  type ReadingDraftEvent,
  type ReadingInput,
} from '../../domain/readingDraft';
import {
  findReadingError,
  getInvalidFields,
  parseReadingDraft,
} from '../../domain/readingValidation';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useSaveAction } from '../../hooks/useSaveAction';
import { spacing } from '../../theme/metrics';
import { ActionButton } from '../ActionButton';
import { Keypad } from '../Keypad';
import { Screen } from '../Screen';
import { ReadingErrorNotice } from './ReadingErrorNotice';
import { ReadingOptions } from './ReadingOptions';
import { ReadingValueField } from './ReadingValueField';

interface ReadingFormProps {
  header: ReactNode;
  draft: ReadingDraft;
  /** Apply the event with `reduceReadingDraft`. */
  onEdit(event: ReadingDraftEvent): void;
  /** A rejection is shown to the user, and `draft` stays as it is. */
  onSave(input: ReadingInput): Promise<unknown>;
  /** Further fields, below the arm and the note. */
  children?: ReactNode;
}

/** A whole screen for entering or editing one reading on the keypad. */
export function ReadingForm({
  header,
  draft,
  onEdit,
  onSave,
  children,
}: ReadingFormProps) {
  const { t } = useTranslation(['bloodPressure', 'common']);
  const isCompact = useIsCompactLayout();
  const isNarrow = useIsNarrowLayout();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  // A toast would cover the values, and vanish while they are still unsaved.
  const { save, isSaving } = useSaveAction(onSave, () =>
    setHasSaveFailed(true),
  );
  const error = findReadingError(draft);
  const input = parseReadingDraft(draft);
  const nextField =
    input || error ? undefined : getNextField(draft.focusedField);
  useAnnouncement(t(`field.${draft.focusedField}`));

  const hasError = error !== null;
  const hasNotice = hasError || hasSaveFailed;
  useEffect(() => {
    if (!hasNotice) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [hasNotice]);

  // The full label would wrap at large text sizes and take height from the fields.
  const saveLabel = t(isNarrow ? 'common:save' : 'entry.save');

  function editDraft(event: ReadingDraftEvent) {
    setHasSaveFailed(false);
    onEdit(event);
  }

  function handlePrimaryPress() {
    if (input) {
      setHasSaveFailed(false);
      save(input);
    } else if (nextField) {
      editDraft({ type: 'fieldFocused', field: nextField });
    } else {
      editDraft({ type: 'submitted' });
    }
  }

  return (
    <Screen
      header={header}
      scrollRef={scrollRef}
      contentStyle={styles.content}
      footer={
        <>
          <Keypad
            onDigit={digit => editDraft({ type: 'digitPressed', digit })}
            onBackspace={() => editDraft({ type: 'deletePressed' })}
          />
          <ActionButton
            label={nextField ? t('common:next') : saveLabel}
            disabled={hasError}
            loading={isSaving}
            onPress={handlePrimaryPress}
          />
        </>
      }
    >
      <View style={[styles.fields, isCompact && styles.compactFields]}>
        {READING_FIELDS.map(field => (
          <ReadingValueField
            key={field}
            field={field}
            digits={draft.digits[field]}
            isFocused={draft.focusedField === field}
            isValueSelected={draft.isValueSelected}
            isInvalid={getInvalidFields(error).includes(field)}
            isCompact={isCompact}
            onPress={() => editDraft({ type: 'fieldFocused', field })}
          />
        ))}
      </View>
      {hasNotice ? (
        // With large text, the error would otherwise appear behind the keypad.
        <View
          onLayout={() => scrollRef.current?.scrollToEnd({ animated: false })}
        >
          <ReadingErrorNotice
            error={error ?? { type: 'saveFailed' }}
            onSwap={() => editDraft({ type: 'valuesSwapped' })}
          />
        </View>
      ) : (
        <>
          <ReadingOptions draft={draft} onEdit={editDraft} />
          {children}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xs },
  fields: { gap: spacing.sm },
  compactFields: { flexDirection: 'row' },
});
