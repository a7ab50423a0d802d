import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import {
  fillField,
  pressButton,
  pressButtons,
} from '../../test/actions/controls';
import '../localization/i18n';
import { BottomSheet } from './BottomSheet';
import { TextField } from './TextField';

function NoteField() {
  const [note, setNote] = useState('');
  return <TextField label="Note" value={note} onChangeText={setNote} />;
}

async function renderSheet(hasUnsavedChanges: boolean) {
  const onClose = jest.fn();
  const createSheet = (visible: boolean) => (
    <BottomSheet
      visible={visible}
      title="Sheet"
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      <NoteField />
    </BottomSheet>
  );
  await render(createSheet(true));
  const setVisible = (visible: boolean) =>
    screen.rerender(createSheet(visible));
  return { onClose, setVisible };
}

function pressAndroidBackButton() {
  return fireEvent(screen.root!, 'requestClose');
}

it('closes at once without unsaved changes', async () => {
  const { onClose } = await renderSheet(false);
  await pressButton('Close');
  expect(onClose).toHaveBeenCalledTimes(1);
});

describe('with unsaved changes', () => {
  it.each([
    ['the close button', () => pressButton('Close')],
    ["Android's back button", pressAndroidBackButton],
  ])('asks instead of closing after %s', async (_name, requestClose) => {
    const { onClose } = await renderSheet(true);
    await requestClose();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });

  it('closes after Discard', async () => {
    const { onClose } = await renderSheet(true);
    await pressButtons('Close', 'Discard');
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it.each(['Keep editing', 'Close'])(
    'returns to the typed text after %s',
    async answer => {
      await renderSheet(true);
      await fillField('Note', 'After a walk');
      await pressButtons('Close', answer);
      expect(screen.getByLabelText('Note')).toHaveDisplayValue('After a walk');
    },
  );

  it('reopens without the question', async () => {
    const { setVisible } = await renderSheet(true);
    await pressButtons('Close', 'Discard');
    await setVisible(false);
    await setVisible(true);
    expect(screen.getByLabelText('Note')).toBeOnTheScreen();
  });
});
