import { fireEvent, render, screen } from '@testing-library/react-native';
import { setWindow, SMALL_WINDOW } from '../../../test/actions/window';
import { AccountErrorNotice } from './AccountErrorNotice';

it.each([
  ['below the preceding fields at normal text', 1, 360],
  ['to the top at large text', 2, 592],
])('scrolls the notice %s', async (_name, fontScale, expectedOffset) => {
  await setWindow({ ...SMALL_WINDOW, fontScale });
  const scrollTo = jest.fn();
  await render(
    <AccountErrorNotice
      errorCode="network"
      scrollRef={{ current: { scrollTo } }}
    />,
  );

  await fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: { y: 600 } },
  });

  expect(scrollTo).toHaveBeenCalledWith({ y: expectedOffset });
});
