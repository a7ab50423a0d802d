import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Icon } from '../../components/Icon';
import { PickerField } from '../../components/PickerField';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routeParams';
import { registerAccount } from '../../redux/account/accountThunks';
import { selectToday } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { AccountErrorNotice } from './AccountErrorNotice';
import { AccountField, EmailField, NewPasswordField } from './accountFields';
import { createRegisterSchema, type RegisterValues } from './accountSchemas';
import { ConsentCheckbox } from './ConsentCheckbox';
import { CONSENT_VERSION } from './legalDocuments';
import { useAccountRequest } from './useAccountRequest';

const EMPTY_VALUES: RegisterValues = {
  insuranceNumber: '',
  dateOfBirth: '',
  email: '',
  password: '',
  hasAcceptedTerms: false,
  hasGivenConsent: false,
};

// Most members are over 55, so the picker opens near their year of birth.
const INITIAL_DATE_OF_BIRTH = '1960-01-01';
const MINIMUM_DATE_OF_BIRTH = '1900-01-01';

export function RegisterScreen({ navigation }: ScreenProps<'Register'>) {
  const { t } = useTranslation('account');
  const today = useAppSelector(selectToday);
  const { clearError, errorCode, scrollRef, sendRequest } = useAccountRequest();
  const { control, formState, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createRegisterSchema(t)),
    defaultValues: EMPTY_VALUES,
    shouldFocusError: false,
  });
  const { discardSheet } = useDiscardGuard(formState.isDirty);

  function submitRegistration({
    insuranceNumber,
    dateOfBirth,
    email,
    password,
  }: RegisterValues) {
    return sendRequest(
      registerAccount({
        insuranceNumber,
        dateOfBirth,
        email,
        password,
        consentVersion: CONSENT_VERSION,
      }),
    );
  }

  // The picker and the checkboxes take no focus, so the form scrolls to them.
  function revealFirstError(errors: FieldErrors<RegisterValues>) {
    if (errors.insuranceNumber) {
      setFocus('insuranceNumber');
    } else if (errors.dateOfBirth) {
      Keyboard.dismiss();
      scrollRef.current?.scrollTo({ y: 0 });
    } else if (errors.email || errors.password) {
      setFocus(errors.email ? 'email' : 'password');
    } else {
      Keyboard.dismiss();
      // The error messages add to the content height in the next frame.
      requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
    }
  }

  const signInAction = {
    label: t('register.signInInstead'),
    onPress: () => navigation.navigate('SignIn', { email: getValues('email') }),
  };
  const isIdentityError =
    errorCode === 'identity_mismatch' || errorCode === 'already_registered';
  const isEmailError = errorCode === 'email_taken';

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={t('register.title')} />}
      footer={
        <ActionButton
          label={t('register.submit')}
          loading={formState.isSubmitting}
          onPress={handleSubmit(submitRegistration, revealFirstError)}
        />
      }
    >
      {errorCode && !isIdentityError && !isEmailError && (
        <AccountErrorNotice scrollRef={scrollRef} errorCode={errorCode} />
      )}
      <Typography color="textMuted">{t('register.intro')}</Typography>
      <AccountField
        control={control}
        name="insuranceNumber"
        label={t('fields.insuranceNumber')}
        hint={t('fields.insuranceNumberHint')}
        autoCapitalize="characters"
        autoComplete="off"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        trailing={
          <Icon
            name="card-account-details-outline"
            size={22}
            color="textMuted"
          />
        }
        onChangeText={clearError}
      />
      <Controller
        control={control}
        name="dateOfBirth"
        render={({ field, fieldState }) => (
          <PickerField
            mode="date"
            label={t('fields.dateOfBirth')}
            placeholder={t('fields.dateOfBirthPlaceholder')}
            value={field.value || null}
            initialValue={INITIAL_DATE_OF_BIRTH}
            minimumDate={MINIMUM_DATE_OF_BIRTH}
            maximumDate={today}
            error={fieldState.error?.message}
            onChange={date => {
              field.onChange(date);
              clearError();
            }}
          />
        )}
      />
      {isIdentityError && (
        <AccountErrorNotice
          scrollRef={scrollRef}
          errorCode={errorCode}
          action={errorCode === 'already_registered' ? signInAction : undefined}
        />
      )}
      <EmailField
        control={control}
        name="email"
        onChangeText={clearError}
        onSubmitEditing={() => setFocus('password')}
      />
      {isEmailError && (
        <AccountErrorNotice
          scrollRef={scrollRef}
          errorCode={errorCode}
          action={signInAction}
        />
      )}
      <NewPasswordField
        control={control}
        name="password"
        submitBehavior="blurAndSubmit"
      />
      <ConsentCheckbox
        control={control}
        name="hasAcceptedTerms"
        documentName="terms"
      />
      <ConsentCheckbox
        control={control}
        name="hasGivenConsent"
        documentName="privacy"
      />
      {discardSheet}
    </Screen>
  );
}
