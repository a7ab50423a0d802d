import { useTranslation } from 'react-i18next';
import { ProgressRing } from '../../components/ProgressRing';
import { Typography } from '../../components/Typography';
import type { Tone } from '../../theme/colors';

interface ScoreRingProps {
  score: number;
  maximumScore: number;
  label: string;
  tone?: Tone;
}

export function ScoreRing({
  score,
  maximumScore,
  label,
  tone,
}: ScoreRingProps) {
  const { t } = useTranslation('learn');
  return (
    <ProgressRing
      progress={score / Math.max(maximumScore, 1)}
      label={label}
      size={144}
      strokeWidth={10}
      tone={tone}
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
