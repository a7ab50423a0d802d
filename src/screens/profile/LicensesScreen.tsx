import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';
import { LICENSE_TERMS, LICENSED_PACKAGES } from './licenses.generated';

// At 200%, "NONINFRINGEMENT." is wider than a line on a 320 pt screen.
const TERMS_MAX_FONT_SCALE = 1.6;

export function LicensesScreen() {
  const { t } = useTranslation('profile');
  const [selection, setSelection] = useState(LICENSED_PACKAGES[0]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <Screen header={<ScreenHeader title={t('licenses.title')} />}>
      <Typography color="textMuted">{t('licenses.intro')}</Typography>
      <RowGroup>
        {LICENSED_PACKAGES.map(licensedPackage => (
          <ListRow
            key={licensedPackage.name}
            title={licensedPackage.name}
            subtitle={licensedPackage.license}
            onPress={() => {
              setSelection(licensedPackage);
              setIsSheetVisible(true);
            }}
          />
        ))}
      </RowGroup>
      {selection && (
        <BottomSheet
          visible={isSheetVisible}
          title={selection.name}
          onClose={() => setIsSheetVisible(false)}
        >
          {selection.copyright !== '' && (
            <Typography variant="bodyMedium">{selection.copyright}</Typography>
          )}
          <Typography
            color="textMuted"
            maxFontSizeMultiplier={TERMS_MAX_FONT_SCALE}
          >
            {LICENSE_TERMS[selection.termsIndex] ||
              t('licenses.nameOnly', { license: selection.license })}
          </Typography>
        </BottomSheet>
      )}
    </Screen>
  );
}
