import { screen, userEvent } from '@testing-library/react-native';

type AccessibleName = string | RegExp;

export async function pressControl(
  role: 'button' | 'checkbox' | 'link' | 'radio' | 'switch' | 'tab',
  name: AccessibleName,
): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: AccessibleName): Promise<void> {
  return pressControl('button', name);
}

export async function pressButtons(...names: AccessibleName[]): Promise<void> {
  for (const name of names) {
    await pressButton(name);
  }
}

export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(screen.getByLabelText(label), text);
}
