import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../ActionButton';
import { UnwellSheet } from './UnwellSheet';

type UnwellButtonProps = Partial<
  Pick<
    ComponentProps<typeof ActionButton>,
    'compact' | 'label' | 'style' | 'variant'
  >
>;

/** Opens the emergency symptoms and the numbers to call. */
export function UnwellButton(props: UnwellButtonProps) {
  const { t } = useTranslation('bloodPressure');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ActionButton
        variant="secondary"
        label={t('unwell.title')}
        onPress={() => setIsSheetVisible(true)}
        {...props}
      />
      <UnwellSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
