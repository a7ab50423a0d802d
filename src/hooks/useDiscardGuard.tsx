import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from '../components/ConfirmSheet';

/** The caller renders `discardSheet`, and calls `allowRemoval` before it leaves after a save. */
export function useDiscardGuard(hasUnsavedChanges: boolean) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );
  // A ref, because the caller navigates before the next render.
  const isRemovalAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isRemovalAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setPendingAction(data.action);
    }
  });

  function allowRemoval() {
    isRemovalAllowedRef.current = true;
  }

  function discardChanges() {
    setPendingAction(null);
    if (pendingAction) {
      navigation.dispatch(pendingAction);
    }
  }

  const discardSheet = (
    <ConfirmSheet
      destructive
      visible={pendingAction !== null}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={discardChanges}
      onCancel={() => setPendingAction(null)}
    />
  );

  return { discardSheet, allowRemoval };
}
