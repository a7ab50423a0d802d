import { screen } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressButtons,
  pressControl,
} from '../../../test/actions/controls';
import { buildGoal } from '../../../test/factories/goal';
import { renderApp } from '../../../test/renderApp';

it('asks before discarding a typed value', async () => {
  await renderApp({ records: { goals: [buildGoal('activeMinutes')] } });
  await pressControl('tab', 'Plan');
  await pressButtons(/Active minutes.*this week/, /Yesterday/);
  await fillField('Minutes', '45');
  await pressButton('Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('a step count with a separator', () => {
  async function enterSteps(text: string) {
    const { services, restart } = await renderApp();
    services.stepsSource.setPermission('denied');
    await restart();
    await pressControl('tab', 'Plan');
    await pressButton('Enter steps');
    await fillField('Steps', text);
    await pressButton('Save');
  }

  it.each(['4,500', '4.500'])('saves %s as 4500', async text => {
    await enterSteps(text);
    expect(screen.getByText('4,500 today')).toBeOnTheScreen();
  });

  it.each(['4.5', '0.500'])('refuses the decimal %s', async text => {
    await enterSteps(text);
    expect(
      screen.getByText('Enter a whole number from 0 to 100,000.'),
    ).toBeOnTheScreen();
  });
});
