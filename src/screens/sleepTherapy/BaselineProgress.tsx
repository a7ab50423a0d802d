import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Typography } from '../../components/Typography';
import { BASELINE_ENTRY_COUNT } from '../../domain/sleepTherapy';

interface BaselineProps {
  entryCount: number;
}

export function BaselineProgress({ entryCount }: BaselineProps) {
  const { t } = useTranslation('sleepTherapy');
  const label = t('baseline.count', {
    value: entryCount,
    total: BASELINE_ENTRY_COUNT,
  });
  return (
    <>
      <Typography variant="captionStrong">{label}</Typography>
      <ProgressBar
        progress={entryCount / BASELINE_ENTRY_COUNT}
        label={label}
        tone="violet"
      />
    </>
  );
}

export function BaselineCard({ entryCount }: BaselineProps) {
  const { t } = useTranslation('sleepTherapy');
  return (
    <Card>
      <BaselineProgress entryCount={entryCount} />
      <Typography variant="caption" color="textMuted">
        {entryCount < BASELINE_ENTRY_COUNT
          ? t('baseline.missing', { total: BASELINE_ENTRY_COUNT })
          : t('baseline.complete')}
      </Typography>
    </Card>
  );
}
