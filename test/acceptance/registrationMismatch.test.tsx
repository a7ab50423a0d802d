import { screen } from '@testing-library/react-native';
import {
  fillRegistration,
  openRegistration,
  submitRegistration,
} from '../actions/registration';

it('Registration mismatch', async () => {
  const app = await openRegistration();

  await fillRegistration({
    insuranceNumber: 'A123456780',
    dateOfBirth: '1958-03-15',
  });
  await submitRegistration(app);

  expect(
    screen.getByRole('alert', {
      name: /Insurance number and date of birth do not match\./,
    }),
  ).toBeOnTheScreen();
  expect(app.server.accountCount).toBe(0);
  expect(await app.services.tokenStore.readToken()).toBeNull();
});
