import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/routeParams';
import { requestPasswordReset } from '../../redux/account/accountThunks';
import { AccountErrorNotice } from './AccountErrorNotice';
import { EmailField } from './accountFields';
import { createResetRequestSchema } from './accountSchemas';
import { FormIntroduction } from './FormIntroduction';
import { useAccountRequest } from './useAccountRequest';

export function ResetRequestScreen({
  navigation,
  route,
}: ScreenProps<'ResetRequest'>) {
  const { t } = useTranslation('account');
  const { errorCode, scrollRef, sendRequest } = useAccountRequest();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createResetRequestSchema(t)),
    defaultValues: { email: route.params.email },
  });
  const submitForm = handleSubmit(async ({ email }) => {
    if (await sendRequest(requestPasswordReset(email))) {
      navigation.navigate('ResetConfirm', { email });
    }
  });

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={t('resetRequest.title')} />}
      footer={
        <ActionButton
          label={t('resetRequest.submit')}
          loading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormIntroduction
        headline={t('resetRequest.headline')}
        message={t('resetRequest.intro')}
      />
      {errorCode && (
        <AccountErrorNotice scrollRef={scrollRef} errorCode={errorCode} />
      )}
      <EmailField
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
    </Screen>
  );
}
