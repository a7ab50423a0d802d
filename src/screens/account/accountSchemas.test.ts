import { i18n } from '../../localization/i18n';
import {
  createRegisterSchema,
  createResetConfirmSchema,
  createSignInSchema,
} from './accountSchemas';

const t = i18n.getFixedT('en', 'account');

const VALID_REGISTRATION = {
  insuranceNumber: 'A123456780',
  dateOfBirth: '1958-03-14',
  email: 'name@example.org',
  password: 'calm morning tide',
  hasAcceptedTerms: true,
  hasGivenConsent: true,
};

function parseRegistration(changes: Partial<typeof VALID_REGISTRATION>) {
  return createRegisterSchema(t).safeParse({
    ...VALID_REGISTRATION,
    ...changes,
  });
}

describe('createRegisterSchema', () => {
  it('normalizes the insurance number', () => {
    expect(
      parseRegistration({ insuranceNumber: 'a 123 456 780' }).data
        ?.insuranceNumber,
    ).toBe('A123456780');
  });

  it('trims the e-mail address', () => {
    expect(parseRegistration({ email: ' name@example.org ' }).data?.email).toBe(
      'name@example.org',
    );
  });

  it('keeps spaces around the password', () => {
    expect(
      parseRegistration({ password: ' calm morning ' }).data?.password,
    ).toBe(' calm morning ');
  });

  it.each([
    [9, false],
    [10, true],
    [128, true],
    [129, false],
  ])('validates a password of %i characters as %s', (length, expected) => {
    expect(parseRegistration({ password: 'x'.repeat(length) }).success).toBe(
      expected,
    );
  });

  it('counts a surrogate pair in the password as one character', () => {
    expect(parseRegistration({ password: '\u{1F30A}'.repeat(5) }).success).toBe(
      false,
    );
  });
});

describe('createSignInSchema', () => {
  it('rejects an address without a top-level domain', () => {
    const result = createSignInSchema(t).safeParse({
      email: 'name@example',
      password: 'x',
    });

    expect(result.error?.issues.map(issue => issue.message)).toEqual([
      'Enter an address like name@example.org.',
    ]);
  });
});

describe('createResetConfirmSchema', () => {
  it('removes whitespace from a pasted code', () => {
    const result = createResetConfirmSchema(t).safeParse({
      code: ' 012 345\n',
      password: 'calm morning tide',
    });

    expect(result.data?.code).toBe('012345');
  });

  it.each(['12345', '1234567', '12345a'])('rejects the code %s', code => {
    expect(
      createResetConfirmSchema(t).safeParse({
        code,
        password: 'calm morning tide',
      }).success,
    ).toBe(false);
  });
});
