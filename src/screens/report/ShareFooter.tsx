import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Typography } from '../../components/Typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import type { ShareState } from './useShareAction';

interface ShareFooterProps extends ShareState {
  namespace: 'report' | 'dataExport';
  disabled?: boolean;
  onPress(): void;
}

export function ShareFooter({
  namespace,
  progress,
  hasFailed,
  disabled,
  onPress,
}: ShareFooterProps) {
  const { t } = useTranslation(namespace);
  const isNarrow = useIsNarrowLayout();
  const isRunning = progress !== null;
  useAnnouncement(isRunning ? t('progress') : undefined);

  return (
    <>
      {hasFailed && <Notice kind="error" message={t('failed')} />}
      {isRunning && (
        <>
          <Typography variant="caption" color="textMuted" align="center">
            {t('progress')}
          </Typography>
          <ProgressBar progress={progress} label={t('progress')} />
        </>
      )}
      <ActionButton
        icon={isNarrow ? undefined : 'share-variant-outline'}
        label={t('create')}
        loading={isRunning}
        disabled={disabled}
        onPress={onPress}
      />
    </>
  );
}
