import { render, screen, userEvent } from '@testing-library/react-native';
import '../localization/i18n';
import { ErrorBoundary } from './ErrorBoundary';
import { Typography } from './Typography';

const RENDER_ERROR = new Error('Render failed.');

async function renderFailingChild() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const onError = jest.fn();
  const Child = jest.fn((): React.ReactNode => {
    throw RENDER_ERROR;
  });
  await render(
    <ErrorBoundary onError={onError}>
      <Child />
    </ErrorBoundary>,
  );
  return { onError, Child };
}

afterEach(() => jest.mocked(console.error).mockRestore());

it('reports a render error', async () => {
  const { onError } = await renderFailingChild();
  expect(onError).toHaveBeenCalledWith(RENDER_ERROR);
});

it('renders its children again on retry', async () => {
  const { Child } = await renderFailingChild();
  Child.mockReturnValue(<Typography>Recovered</Typography>);
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
