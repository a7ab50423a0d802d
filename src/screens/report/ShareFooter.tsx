import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Typography } from '../../components/Typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface ShareFooterProps {
  namespace: 'report' | 'dataExport';
  /** From 0 to 1; null while idle. */
  progress: number | null;
  disabled?: boolean;
  onPress(): void;
}

export function ShareFooter({
  namespace,
  progress,
  disabled,
  onPress,
}: ShareFooterProps) {
  const { t } = useTranslation(namespace);
  const isRunning = progress !== null;
  useAnnouncement(isRunning ? t('progress') : undefined);

  return (
    <>
      {isRunning && (
        <>
          <Typography variant="caption" color="textMuted" align="center">
            {t('progress')}
          </Typography>
          <ProgressBar progress={progress} label={t('progress')} />
        </>
      )}
      <ActionButton
        icon="share-variant-outline"
        label={t('create')}
        loading={isRunning}
        disabled={disabled}
        onPress={onPress}
      />
    </>
  );
}
