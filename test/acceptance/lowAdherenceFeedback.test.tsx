import { screen } from '@testing-library/react-native';
import { pressButton } from '../actions/controls';
import { buildLowAdherenceRecords } from '../factories/adherenceReview';
import { renderApp } from '../renderApp';
import { TEST_LOGIN } from '../TestDevice';

it('Low adherence feedback', async () => {
  const app = await renderApp({ records: buildLowAdherenceRecords() });

  await pressButton(/Your coach/);
  await app.advanceTime(5000);

  expect(
    screen.getByRole('progressbar', { name: '4–10 January' }),
  ).toHaveAccessibilityValue({ now: 71 });
  expect(screen.getByText('71%')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /Link it to a routine/ }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /Set a stronger alarm/ }),
  ).toBeOnTheScreen();

  await pressButton(/Use a pill box/);
  await app.advanceTime(5000);

  expect(
    app.server.getRecords(TEST_LOGIN.email, 'adherenceReviews'),
  ).toMatchObject([
    { weekStart: '2027-01-04', percent: 71, strategy: 'pillBox' },
  ]);
});
