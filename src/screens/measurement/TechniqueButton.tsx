import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/BottomSheet';
import { TechniqueGuide } from './TechniqueGuide';

export function TechniqueButton() {
  const { t } = useTranslation('measurement');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ActionButton
        compact
        variant="text"
        label={t('technique.open')}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        visible={isSheetVisible}
        title={t('technique.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <TechniqueGuide />
      </BottomSheet>
    </>
  );
}
