import { useTranslation } from 'react-i18next';
import { ProgressRing } from '../../components/ProgressRing';
import { Typography } from '../../components/Typography';

interface ScoreRingProps {
  score: number;
  maximumScore: number;
  label: string;
}

export function ScoreRing({ score, maximumScore, label }: ScoreRingProps) {
  const { t } = useTranslation('learn');
  return (
    <ProgressRing
      progress={score / Math.max(maximumScore, 1)}
      label={label}
      size={144}
      strokeWidth={10}
    >
      <Typography variant="numeral">{score}</Typography>
      <Typography
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={1.3}
      >
        {t('ofTotal', { total: maximumScore })}
      </Typography>
    </ProgressRing>
  );
}
