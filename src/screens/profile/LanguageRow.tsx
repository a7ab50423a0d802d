import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { LANGUAGES, type Language } from '../../localization/language';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  languageOverrideChanged,
  selectLanguageOverride,
} from '../../redux/preferences/preferencesSlice';

export function LanguageRow() {
  const { t } = useTranslation('profile');
  const dispatch = useAppDispatch();
  const languageOverride = useAppSelector(selectLanguageOverride);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function getLabel(language: Language | null): string {
    return t(`language.${language ?? 'system'}`);
  }

  return (
    <>
      <ListRow
        icon="translate"
        title={t('language.title')}
        value={getLabel(languageOverride)}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        title={t('language.title')}
        options={[null, ...LANGUAGES].map(value => ({
          value,
          label: getLabel(value),
        }))}
        value={languageOverride}
        onSelect={language => dispatch(languageOverrideChanged(language))}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
