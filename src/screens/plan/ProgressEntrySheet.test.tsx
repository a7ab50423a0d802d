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
