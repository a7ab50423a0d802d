import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { setKeepAwake } from './keepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('enabling activates keep-awake', () => {
  setKeepAwake(true);

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

test('disabling deactivates keep-awake', () => {
  setKeepAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  expect(activateKeepAwake).not.toHaveBeenCalled();
});
