import { hide } from 'react-native-bootsplash';
import { hideSplashScreen } from './splashScreen';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

test('fades the splash screen out', () => {
  hideSplashScreen();

  expect(hide).toHaveBeenCalledWith({ fade: true });
});
