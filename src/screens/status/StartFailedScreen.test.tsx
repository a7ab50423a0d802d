import { render, screen } from '@testing-library/react-native';
import App from '../../../App';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createRuntime } from '../../runtime/createRuntime';

test('a failed start is explained in the language of the phone', async () => {
  const services = createFakeServices();
  jest.spyOn(services, 'getLanguageTags').mockReturnValue(['de-DE']);
  jest
    .spyOn(services.tokenStore, 'clearToken')
    .mockRejectedValue(new Error('Keychain is locked.'));

  await render(<App runtime={createRuntime(services)} />);

  expect(
    await screen.findByText('Ebbwell kann Ihr Tagebuch gerade nicht öffnen'),
  ).toBeOnTheScreen();
});
