import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { answerDateTimePicker } from '../fakes/FakeDateTimePicker';
import { renderApp, type RenderedApp } from '../renderApp';
import { pressButton } from './controls';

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
  await pressButton('Register');
  return app;
}

export async function fillRegistration(
  overrides: Partial<typeof VALID_ENTRIES> = {},
): Promise<void> {
  const entries = { ...VALID_ENTRIES, ...overrides };
  await fireEvent.changeText(
    screen.getByLabelText('Insurance number'),
    entries.insuranceNumber,
  );
  await pressButton(/^Date of birth/);
  await answerDateTimePicker(entries.dateOfBirth);
  await fireEvent.changeText(screen.getByLabelText('E-mail'), entries.email);
  await fireEvent.changeText(
    screen.getByLabelText('Password'),
    entries.password,
  );
  for (const checkbox of screen.getAllByRole('checkbox')) {
    await userEvent.press(checkbox);
  }
}

export async function submitRegistration({
  advanceTime,
}: RenderedApp): Promise<void> {
  await pressButton('Create account');
  await advanceTime(0);
}
