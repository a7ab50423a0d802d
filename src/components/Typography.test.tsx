import { render, screen } from '@testing-library/react-native';
import { setWindow, SMALL_WINDOW } from '../../test/actions/window';
import { i18n } from '../localization/i18n';
import { Typography } from './Typography';

async function renderText(
  text,
  { language = 'de', width = 390, fontScale = 2 } = {},
) {
  await i18n.changeLanguage(language);
  await setWindow({ ...SMALL_WINDOW, width, fontScale });
  await render(<Typography>{text}</Typography>);
}

it.each([
  ['at large text', 'Ihre Blutdruckmessung', {}],
  ['on a small phone', 'Ihre Blutdruckmessung', { width: 320, fontScale: 1 }],
  ['in an array of strings', ['Ihre ', 'Blutdruckmessung'], {}],
])('hyphenates long German words %s', async (_name, text, options) => {
  await renderText(text, options);
  expect(
    screen.getByText('Ihre Blut\u00ADdruck\u00ADmes\u00ADsung'),
  ).toBeOnTheScreen();
});

it('gives screen readers the text without hyphens', async () => {
  await renderText('Ihre Blutdruckmessung');
  expect(screen.getByLabelText('Ihre Blutdruckmessung')).toBeOnTheScreen();
});

it.each([
  ['an e-mail address', 'blutdruckmessung@example.org', {}],
  ['text of normal size', 'Blutdruckmessung', { fontScale: 1 }],
  [
    'a word that fits a small phone',
    'Medizinprodukt',
    { width: 320, fontScale: 1 },
  ],
  ['English text', 'Recommendations', { language: 'en' }],
])('does not hyphenate %s', async (_name, text, options) => {
  await renderText(text, options);
  expect(screen.getByText(text)).toBeOnTheScreen();
});
