import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { render, screen, userEvent } from '@testing-library/react-native';
import { ActionButton } from '../components/ActionButton';
import { Typography } from '../components/Typography';
import '../localization/i18n';
import { Stack } from '../navigation/Stack';
import { useDiscardGuard } from './useDiscardGuard';

const StartScreen = () => <Typography>Start</Typography>;

function EditedFormScreen() {
  const navigation = useNavigation();
  const { discardSheet, allowRemoval } = useDiscardGuard(true);
  return (
    <>
      <ActionButton label="Leave" onPress={navigation.goBack} />
      <ActionButton
        label="Save"
        onPress={() => {
          allowRemoval();
          navigation.goBack();
        }}
      />
      {discardSheet}
    </>
  );
}

async function renderFormAndPress(...buttonNames: string[]) {
  await render(
    <NavigationContainer
      initialState={{ routes: [{ name: 'Tabs' }, { name: 'MedicationForm' }] }}
    >
      <Stack.Navigator>
        <Stack.Screen name="Tabs" component={StartScreen} />
        <Stack.Screen name="MedicationForm" component={EditedFormScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  for (const name of buttonNames) {
    await userEvent.press(screen.getByRole('button', { name }));
  }
}

it('stays on the form when the user keeps editing', async () => {
  await renderFormAndPress('Leave', 'Keep editing');
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

it('leaves when the user discards', async () => {
  await renderFormAndPress('Leave', 'Discard');
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

it('leaves without a question after allowRemoval', async () => {
  await renderFormAndPress('Save');
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
