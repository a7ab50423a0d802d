import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { TextField } from '../../components/TextField';

const PATIENT_NAME_MAX_LENGTH = 100;

interface PatientNameSheetProps {
  visible: boolean;
  savedName: string;
  notice: ReactNode;
  /** Receives the trimmed name, which may be empty. */
  renderFooter(name: string): ReactNode;
  onClose(): void;
}

export function PatientNameSheet({
  visible,
  savedName,
  notice,
  renderFooter,
  onClose,
}: PatientNameSheetProps) {
  const { t } = useTranslation('report');
  const [editedName, setEditedName] = useState<string | null>(null);
  const name = editedName ?? savedName;

  return (
    <BottomSheet
      visible={visible}
      title={t('name.title')}
      footer={renderFooter(name.trim())}
      hasUnsavedChanges={name.trim() !== savedName}
      onClose={() => {
        setEditedName(null);
        onClose();
      }}
    >
      {notice}
      <TextField
        label={t('name.label')}
        hint={t('name.hint')}
        value={name}
        maxLength={PATIENT_NAME_MAX_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setEditedName}
      />
    </BottomSheet>
  );
}
