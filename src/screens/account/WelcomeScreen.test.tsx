import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressButton, pressControl } from '../../../test/actions/controls';
import { renderApp } from '../../../test/renderApp';

async function pressMonitorList(name: RegExp) {
  await renderApp({ isSignedIn: false });
  await pressButton(/You need your own monitor/);
  await pressControl('link', name);
}

describe('WelcomeScreen', () => {
  it.each([
    [
      /German Hypertension League/,
      'https://www.hochdruckliga.de/betroffene/blutdruckmessung',
    ],
    [/STRIDE BP/, 'https://www.stridebp.org'],
  ])('opens the monitor list %s', async (name, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce();

    await pressMonitorList(name);

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  });

  it('displays the URL when no browser opens it', async () => {
    jest
      .spyOn(Linking, 'openURL')
      .mockRejectedValueOnce(new Error('No activity handles the URL.'));

    await pressMonitorList(/STRIDE BP/);

    expect(
      await screen.findByText(/find it at https:\/\/www\.stridebp\.org/),
    ).toBeOnTheScreen();
  });

  it('opens the device notice with the emergency number', async () => {
    await renderApp({ isSignedIn: false });

    await pressButton(/Class I medical device/);

    expect(
      screen.getByRole('heading', { name: 'When to call 112' }),
    ).toBeOnTheScreen();
  });

  it('displays the version of a legal text as a date', async () => {
    await renderApp({ isSignedIn: false });

    await pressButton(/Class I medical device/);

    expect(screen.getByText('Version of 10 January 2027')).toBeOnTheScreen();
  });
});
