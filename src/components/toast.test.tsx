import { act, render, screen, userEvent } from '@testing-library/react-native';
import '../localization/i18n';
import { BottomSheet } from './BottomSheet';
import { displayToast, ToastHost } from './toast';

function Hosts({ isSheetVisible }: { isSheetVisible: boolean }) {
  return (
    <>
      <ToastHost />
      <BottomSheet visible={isSheetVisible} title="Sheet" onClose={jest.fn()} />
    </>
  );
}

it('runs its action once and disappears', async () => {
  const onPress = jest.fn();
  await render(<Hosts isSheetVisible={false} />);
  await act(() =>
    displayToast({ message: 'Deleted', action: { label: 'Undo', onPress } }),
  );
  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});

it('stays visible when the sheet it appeared in closes', async () => {
  await render(<Hosts isSheetVisible />);
  await act(() => displayToast({ message: 'Saved' }));
  await screen.rerender(<Hosts isSheetVisible={false} />);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
