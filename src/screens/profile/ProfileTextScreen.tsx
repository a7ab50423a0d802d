import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAppSelector } from '../../redux/hooks';
import { selectProfile } from '../../redux/records/recordSelectors';
import { useProfileUpdate } from './useProfileUpdate';

const TEXT_MAX_LENGTH = 100;

interface ProfileTextScreenProps extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'autoComplete'
> {
  fieldName: 'monitorModel' | 'patientName';
  title: string;
  children?: ReactNode;
}

/** Edits one optional text of the profile. Blank text is saved as null. */
export function ProfileTextScreen({
  fieldName,
  title,
  children,
  ...textFieldProps
}: ProfileTextScreenProps) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const savedText = useAppSelector(selectProfile)?.[fieldName] ?? '';
  const [text, setText] = useState(savedText);
  const { saveChanges, isSaving } = useProfileUpdate();
  const { discardSheet, allowRemoval } = useDiscardGuard(
    text.trim() !== savedText,
  );

  async function saveText() {
    if (await saveChanges({ [fieldName]: text.trim() || null })) {
      allowRemoval();
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <ActionButton label={t('save')} loading={isSaving} onPress={saveText} />
      }
    >
      <TextField
        {...textFieldProps}
        value={text}
        maxLength={TEXT_MAX_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={saveText}
      />
      {children}
      {discardSheet}
    </Screen>
  );
}
