import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/BottomSheet';
import { Chip } from '../../components/Chip';
import { TextField } from '../../components/TextField';
import { Typography } from '../../components/Typography';
import { createPackSchema } from '../../domain/medicationInput';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme/metrics';
import { useErrorText } from './useErrorText';

const COMMON_PACK_SIZES = ['20', '30', '50', '100'];

interface NewPackSheetProps {
  stockQuantity: number;
  onSubmit(packSize: number): void;
  onClose(): void;
}

export function NewPackSheet({
  stockQuantity,
  onSubmit,
  onClose,
}: NewPackSheetProps) {
  const { t } = useTranslation('medication');
  const formatter = useFormatter();
  const getErrorText = useErrorText();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createPackSchema(stockQuantity)),
    defaultValues: { packSize: '' },
  });
  const { field, fieldState } = useController({ control, name: 'packSize' });
  const submitForm = handleSubmit(({ packSize }) => onSubmit(packSize));

  return (
    <BottomSheet
      visible
      title={t('pack.title')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <ActionButton label={t('pack.confirm')} onPress={() => submitForm()} />
      }
    >
      <TextField
        ref={field.ref}
        label={t('pack.size')}
        inputMode="numeric"
        value={field.value}
        error={getErrorText(fieldState.error)}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitForm()}
      />
      <View role="radiogroup" aria-label={t('pack.sizes')} style={styles.sizes}>
        {COMMON_PACK_SIZES.map(packSize => (
          <Chip
            key={packSize}
            role="radio"
            label={packSize}
            selected={field.value === packSize}
            onPress={() => field.onChange(packSize)}
          />
        ))}
      </View>
      <Typography variant="caption" color="textMuted">
        {t('pack.explanation', {
          quantity: formatter.formatQuantity(stockQuantity),
        })}
      </Typography>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sizes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
