import type { TFunction } from 'i18next';
import { z } from 'zod';
import {
  findInsuranceNumberError,
  normalizeInsuranceNumber,
} from '../../domain/insuranceNumber';

export const PASSWORD_MIN_LENGTH = 10;
export const PASSWORD_MAX_LENGTH = 128;
export const RESET_CODE_LENGTH = 6;

type Translate = TFunction<'account'>;

// The server counts code points; String.length counts UTF-16 units.
function countCodePoints(text: string): number {
  return [...text].length;
}

function createEmailSchema(t: Translate) {
  return z
    .string()
    .trim()
    .min(1, t('validation.emailRequired'))
    .pipe(z.email(t('validation.emailInvalid')));
}

function createPasswordSchema(
  t: Translate,
  minLength: number,
  tooShortMessage: string,
) {
  return z
    .string()
    .refine(password => countCodePoints(password) >= minLength, tooShortMessage)
    .refine(
      password => countCodePoints(password) <= PASSWORD_MAX_LENGTH,
      t('validation.passwordTooLong', { maxLength: PASSWORD_MAX_LENGTH }),
    );
}

function createNewPasswordSchema(t: Translate) {
  return createPasswordSchema(
    t,
    PASSWORD_MIN_LENGTH,
    t('validation.passwordTooShort', { minLength: PASSWORD_MIN_LENGTH }),
  );
}

export function createRegisterSchema(t: Translate) {
  return z.object({
    insuranceNumber: z
      .string()
      .overwrite(normalizeInsuranceNumber)
      .superRefine((text, context) => {
        const error = findInsuranceNumberError(text);
        if (error) {
          context.addIssue({
            code: 'custom',
            message: t(`validation.insuranceNumber.${error}`),
          });
        }
      }),
    dateOfBirth: z.iso.date(t('validation.dateOfBirthRequired')),
    email: createEmailSchema(t),
    password: createNewPasswordSchema(t),
    hasAcceptedTerms: z
      .boolean()
      .refine(Boolean, t('validation.termsRequired')),
    hasGivenConsent: z
      .boolean()
      .refine(Boolean, t('validation.consentRequired')),
  });
}

export function createSignInSchema(t: Translate) {
  return z.object({
    email: createEmailSchema(t),
    password: createPasswordSchema(t, 1, t('validation.passwordRequired')),
  });
}

export function createDeleteAccountSchema(t: Translate) {
  return createSignInSchema(t).pick({ password: true });
}

export function createResetRequestSchema(t: Translate) {
  return z.object({ email: createEmailSchema(t) });
}

export function createResetConfirmSchema(t: Translate) {
  return z.object({
    code: z
      .string()
      .overwrite(text => text.replace(/\s/g, ''))
      .regex(
        new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`),
        t('validation.codeInvalid', { codeLength: RESET_CODE_LENGTH }),
      ),
    password: createNewPasswordSchema(t),
  });
}

export type RegisterValues = z.infer<ReturnType<typeof createRegisterSchema>>;
