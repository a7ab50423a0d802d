import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions/controls';
import { buildSession } from '../../../test/factories/measurementSession';
import { renderApp } from '../../../test/renderApp';

const TITLE = 'See your doctor within days';

async function openConversation() {
  const measurementSessions = ['2027-01-10', '2027-01-11'].map(date =>
    buildSession({ date, avgSys: 165 }),
  );
  const app = await renderApp({ records: { measurementSessions } });
  await pressButton(/your coach/i);
  await screen.findByRole('heading', { name: TITLE }, { timeout: 5000 });
  return { services: app.services };
}

it('explains a card with the user’s figures', async () => {
  await openConversation();
  await pressButton(`Why this? ${TITLE}`);
  expect(screen.getByText(/2 of your measurements/)).toBeOnTheScreen();
});

it('opens the screen of the action', async () => {
  await openConversation();
  await pressButton('Create report');
  expect(
    await screen.findByRole('heading', { name: 'Report for your doctor' }),
  ).toBeOnTheScreen();
});

it('restores a dismissed card on undo', async () => {
  await openConversation();
  await pressButton(`Dismiss: ${TITLE}`);
  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
  await pressButton('Undo');
  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

it('keeps the card if the dismissal cannot be saved', async () => {
  const { services } = await openConversation();
  services.storage.shouldFailWrites = true;
  await pressButton(`Dismiss: ${TITLE}`);
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});
