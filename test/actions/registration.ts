import { fireEvent, screen } from '@testing-library/react-native';
import { answerDateTimePicker } from '../fakes/FakeDateTimePicker';
import { renderApp, type RenderedApp } from '../renderApp';

export const TEST_MEMBER = {
  insuranceNumber: 'A123456780',
  dateOfBirth: '1958-03-14',
};

const VALID_ENTRIES = {
  ...TEST_MEMBER,
  email: 'name@example.org',
  password: 'calm morning tide',
};

/** Opens Register on a fresh install whose server knows `TEST_MEMBER`. */
export async function openRegistration(): Promise<RenderedApp> {
  const app = await renderApp({ isSignedIn: false });
  app.server.addMember(TEST_MEMBER);
  await app.user.press(screen.getByRole('button', { name: 'Register' }));
  return app;
}

export async function fillRegistration(
  { user }: RenderedApp,
  overrides: Partial<typeof VALID_ENTRIES> = {},
): Promise<void> {
  const entries = { ...VALID_ENTRIES, ...overrides };
  await fireEvent.changeText(
    screen.getByLabelText('Insurance number'),
    entries.insuranceNumber,
  );
  await user.press(screen.getByRole('button', { name: /^Date of birth/ }));
  await answerDateTimePicker(entries.dateOfBirth);
  await fireEvent.changeText(screen.getByLabelText('E-mail'), entries.email);
  await fireEvent.changeText(
    screen.getByLabelText('Password'),
    entries.password,
  );
  for (const checkbox of screen.getAllByRole('checkbox')) {
    await user.press(checkbox);
  }
}

export async function submitRegistration({
  user,
  advanceTime,
}: RenderedApp): Promise<void> {
  await user.press(screen.getByRole('button', { name: 'Create account' }));
  await advanceTime(0);
}
