import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { PASSWORD_MAX_LENGTH, PASSWORD_MIN_LENGTH } from './accountSchemas';

interface AccountFieldProps<
  Values extends FieldValues,
> extends Partial<TextFieldProps> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function AccountField<Values extends FieldValues>({
  control,
  name,
  onChangeText,
  ...textFieldProps
}: AccountFieldProps<Values> & { label: string }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...textFieldProps}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}

export function EmailField<Values extends FieldValues>(
  props: AccountFieldProps<Values>,
) {
  const { t } = useTranslation('account');
  return (
    <AccountField
      label={t('fields.email')}
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password only with a `username` field.
      textContentType="username"
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: AccountFieldProps<Values>,
) {
  const { t } = useTranslation('account');
  return (
    <AccountField
      secureTextEntry
      label={t('fields.password')}
      hint={t('fields.passwordHint', { minLength: PASSWORD_MIN_LENGTH })}
      autoComplete="new-password"
      passwordRules={`minlength: ${PASSWORD_MIN_LENGTH}; maxlength: ${PASSWORD_MAX_LENGTH};`}
      returnKeyType="done"
      {...props}
    />
  );
}
