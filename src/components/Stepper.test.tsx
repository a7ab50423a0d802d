import { render, screen, userEvent } from '@testing-library/react-native';
import '../localization/i18n';
import { Stepper } from './Stepper';

it('clamps a step to max', async () => {
  const onChange = jest.fn();
  await render(
    <Stepper
      label="Minutes"
      value={58}
      min={0}
      max={60}
      step={5}
      onChange={onChange}
    />,
  );
  await userEvent.press(
    screen.getByRole('button', { name: 'Increase Minutes' }),
  );
  expect(onChange).toHaveBeenCalledWith(60);
});

it('disables decreasing at min', async () => {
  await render(
    <Stepper label="Minutes" value={0} min={0} max={60} onChange={jest.fn()} />,
  );
  expect(
    screen.getByRole('button', { name: 'Decrease Minutes' }),
  ).toBeDisabled();
});
