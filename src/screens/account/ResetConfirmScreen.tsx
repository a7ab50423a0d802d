import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { displayToast } from '../../components/toast';
import type { ScreenProps } from '../../navigation/routeParams';
import {
  confirmPasswordReset,
  requestPasswordReset,
} from '../../redux/account/accountThunks';
import { AccountErrorNotice } from './AccountErrorNotice';
import { AccountField, NewPasswordField } from './accountFields';
import { createResetConfirmSchema, RESET_CODE_LENGTH } from './accountSchemas';
import { FormIntroduction } from './FormIntroduction';
import { useAccountRequest } from './useAccountRequest';

export function ResetConfirmScreen({ route }: ScreenProps<'ResetConfirm'>) {
  const { email } = route.params;
  const { t } = useTranslation('account');
  const { clearError, errorCode, scrollRef, sendRequest } = useAccountRequest();
  const [isResending, setIsResending] = useState(false);
  const { control, formState, handleSubmit, resetField, setFocus } = useForm({
    resolver: zodResolver(createResetConfirmSchema(t)),
    defaultValues: { code: '', password: '' },
  });
  const submitForm = handleSubmit(values =>
    sendRequest(confirmPasswordReset({ email, ...values })),
  );

  async function resendCode() {
    setIsResending(true);
    if (await sendRequest(requestPasswordReset(email))) {
      resetField('code');
      displayToast({ kind: 'success', message: t('resetConfirm.resent') });
    }
    setIsResending(false);
  }

  const isCodeError = errorCode === 'invalid_code';

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={t('resetConfirm.title')} />}
      footer={
        <ActionButton
          label={t('resetConfirm.submit')}
          loading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormIntroduction
        headline={t('resetConfirm.headline')}
        message={t('resetConfirm.intro', { email })}
      />
      {errorCode && !isCodeError && (
        <AccountErrorNotice scrollRef={scrollRef} errorCode={errorCode} />
      )}
      {/* No maxLength: it would truncate a pasted code that contains spaces. */}
      <AccountField
        control={control}
        name="code"
        label={t('fields.code')}
        placeholder={t('fields.codePlaceholder', {
          codeLength: RESET_CODE_LENGTH,
        })}
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={clearError}
        onSubmitEditing={() => setFocus('password')}
      />
      {isCodeError && (
        <AccountErrorNotice scrollRef={scrollRef} errorCode={errorCode} />
      )}
      <NewPasswordField
        control={control}
        name="password"
        label={t('fields.newPassword')}
        onSubmitEditing={() => submitForm()}
      />
      <ActionButton
        variant="text"
        label={t('resetConfirm.resend')}
        loading={isResending}
        onPress={resendCode}
      />
    </Screen>
  );
}
