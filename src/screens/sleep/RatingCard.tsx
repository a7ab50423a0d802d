import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import {
  MAX_SLEEP_RATING,
  type SleepErrorCode,
} from '../../domain/sleepAnswers';
import { size, spacing } from '../../theme/metrics';
import { SleepFieldError } from './SleepFieldError';

const RATINGS = Array.from(
  { length: MAX_SLEEP_RATING },
  (_, index) => index + 1,
);

interface RatingCardProps {
  value: number;
  onChange(rating: number): void;
  errorCode?: SleepErrorCode;
}

export function RatingCard({ value, onChange, errorCode }: RatingCardProps) {
  const { t } = useTranslation('sleep');
  return (
    <Card style={styles.card}>
      <Typography variant="label">{t('form.rating')}</Typography>
      {errorCode && <SleepFieldError code={errorCode} />}
      <View
        role="radiogroup"
        aria-label={t('form.rating')}
        style={styles.stars}
      >
        {RATINGS.map(rating => (
          <Touchable
            key={rating}
            role="radio"
            aria-label={t('form.stars', { rating })}
            aria-checked={rating === value}
            onPress={() => onChange(rating)}
            style={styles.star}
          >
            <Icon
              name={rating <= value ? 'star' : 'star-outline'}
              size={36}
              color={rating <= value ? 'violet' : 'inputBorder'}
            />
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.sm },
  stars: { flexDirection: 'row' },
  star: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.minTouchTarget,
  },
});
