import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/routeParams';
import {
  selectIsTokenExpired,
  selectUser,
} from '../../redux/account/accountSlice';
import { signIn } from '../../redux/account/accountThunks';
import { useAppSelector } from '../../redux/hooks';
import { AccountErrorNotice } from './AccountErrorNotice';
import { AccountField, EmailField } from './accountFields';
import { createSignInSchema } from './accountSchemas';
import { FormIntroduction } from './FormIntroduction';
import { useAccountRequest } from './useAccountRequest';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('account');
  const user = useAppSelector(selectUser);
  const isTokenExpired = useAppSelector(selectIsTokenExpired);
  const { errorCode, scrollRef, sendRequest } = useAccountRequest();
  const { control, formState, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createSignInSchema(t)),
    defaultValues: {
      email: route.params?.email ?? user?.email ?? '',
      password: '',
    },
  });
  const submitForm = handleSubmit(values => sendRequest(signIn(values)));
  const isInitialRoute = navigation.getState().routes[0]?.key === route.key;

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title={t('signIn.title')}
          navigationIcon={isInitialRoute ? 'none' : 'back'}
        />
      }
      footer={
        <ActionButton
          label={t('signIn.submit')}
          loading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormIntroduction
        headline={t('signIn.headline')}
        message={isTokenExpired ? undefined : t('signIn.intro')}
      />
      {errorCode && (
        <AccountErrorNotice scrollRef={scrollRef} errorCode={errorCode} />
      )}
      {isTokenExpired && (
        <Notice
          icon="shield-check-outline"
          message={t('signIn.tokenExpired')}
        />
      )}
      <EmailField
        control={control}
        name="email"
        onSubmitEditing={() => setFocus('password')}
      />
      <AccountField
        secureTextEntry
        control={control}
        name="password"
        label={t('fields.password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <ActionButton
        variant="text"
        label={t('signIn.forgotPassword')}
        onPress={() =>
          navigation.navigate('ResetRequest', { email: getValues('email') })
        }
      />
      {isInitialRoute && (
        <ActionButton
          variant="text"
          label={t('signIn.openWelcome')}
          onPress={() => navigation.replace('Welcome')}
        />
      )}
    </Screen>
  );
}
