import { getLanguageTags } from './languageTags';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'tr-TR' }, { languageTag: 'de-DE' }],
}));

test("returns the phone's language tags in order of preference", () => {
  expect(getLanguageTags()).toEqual(['tr-TR', 'de-DE']);
});
