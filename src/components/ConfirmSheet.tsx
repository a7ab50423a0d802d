import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
import { BottomSheet } from './BottomSheet';
import { Typography } from './Typography';

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

export function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation('common');
  return (
    <BottomSheet
      visible={visible}
      title={title}
      onClose={onCancel}
      footer={
        <>
          <ActionButton
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            loading={loading}
            onPress={onConfirm}
          />
          <ActionButton
            variant="secondary"
            label={cancelLabel ?? t('cancel')}
            onPress={onCancel}
          />
        </>
      }
    >
      {message ? <Typography color="textMuted">{message}</Typography> : null}
      {children}
    </BottomSheet>
  );
}
