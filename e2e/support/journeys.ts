import type { Page } from '@playwright/test';
import testMembers from '../../dev/members.json';
import { advanceClock, answerDateTimePicker, openApp } from './preview';

export interface Login {
  email: string;
  password: string;
}

const UNREGISTERED_MEMBERS = testMembers.filter(member => !member.login);

export async function pressButtons(
  page: Page,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) {
    await page.getByRole('button', { name, exact: true }).click();
  }
}

async function fillLogin(page: Page, login: Login): Promise<void> {
  await page.getByLabel('E-mail').fill(login.email);
  await page.getByLabel('Password', { exact: true }).fill(login.password);
}

/** Each test passes a `memberIndex` of its own, since a member registers once. */
export async function registerMember(
  page: Page,
  memberIndex: number,
): Promise<Login> {
  const member = UNREGISTERED_MEMBERS[memberIndex];
  if (!member) {
    throw new Error(`No unregistered test member has index ${memberIndex}.`);
  }
  const login = {
    email: `member${memberIndex}@example.org`,
    password: 'calm morning tide',
  };
  await openApp(page);
  await pressButtons(page, 'Register');
  await page.getByLabel('Insurance number').fill(member.insuranceNumber);
  await pressButtons(page, /^Date of birth/);
  await answerDateTimePicker(page, member.dateOfBirth);
  await fillLogin(page, login);
  for (const checkbox of await page.getByRole('checkbox').all()) {
    await checkbox.click({ position: { x: 12, y: 24 } });
  }
  await pressButtons(page, 'Create account');
  return login;
}

export async function signIn(page: Page, login: Login): Promise<void> {
  await openApp(page);
  await pressButtons(page, 'Sign in');
  await fillLogin(page, login);
  await pressButtons(page, 'Sign in');
}

/** Answers as a user with hypertension, and without diabetes or medication. */
export function finishOnboarding(page: Page): Promise<void> {
  return pressButtons(
    page,
    ...['Yes', 'No', 'No', '07:30', '19:30', 'Allow reminders'],
    'Skip this question',
    'Let’s start',
  );
}

/** Goes from Home to the result. A reading is its keypad digits, as `1428872`. */
export async function recordReadings(
  page: Page,
  firstDigits: string,
  secondDigits: string,
): Promise<void> {
  await pressButtons(page, /^(Start|Take) .*measurement$/, 'I’m ready');
  await pressButtons(page, ...firstDigits, 'Save reading');
  await page.getByText('Short pause').waitFor();
  await advanceClock(page, 60_000);
  await pressButtons(page, ...secondDigits, 'Save reading');
}
