import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { READING_RANGES } from '../../domain/bloodPressure';
import { EMERGENCY_NUMBER } from '../../domain/contacts';
import type { ReadingError } from '../../domain/readingValidation';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { spacing } from '../../theme/metrics';
import type { Action } from '../action';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { useDialer } from './useDialer';

// The notice must fit between the fields and the keypad, which `Notice` doesn't.
const MAX_FONT_SCALE = 1.2;

interface ReadingErrorNoticeProps {
  error: ReadingError | { type: 'saveFailed' };
  onSwap(): void;
}

export function ReadingErrorNotice({ error, onSwap }: ReadingErrorNoticeProps) {
  const { t } = useTranslation(['bloodPressure', 'common']);
  const isCompact = useIsCompactLayout();
  const dialNumber = useDialer();

  function getContent(): { message: string; action?: Action } {
    switch (error.type) {
      case 'systolicNotHigher':
        return {
          message: t('error.systolicNotHigher'),
          action: error.canSwap
            ? { label: t('entry.swap'), onPress: onSwap }
            : undefined,
        };
      case 'outOfRange':
        return {
          message: t('error.outOfRange', {
            field: t(`field.${error.field}`),
            ...READING_RANGES[error.field],
          }),
          action: {
            label: t('emergency.callEmergency', { number: EMERGENCY_NUMBER }),
            onPress: () => dialNumber(EMERGENCY_NUMBER),
          },
        };
      case 'missing':
        return {
          message: t('error.missing', { field: t(`field.${error.field}`) }),
        };
      case 'saveFailed':
        return { message: t('common:saveFailed') };
    }
  }

  const { message, action } = getContent();
  useAnnouncement(message);

  return (
    <Card
      tone="veryHigh"
      style={[styles.card, isCompact && styles.compactCard]}
    >
      {!isCompact && (
        <Icon name="alert-circle-outline" size={22} color="veryHigh" />
      )}
      <View style={styles.texts}>
        <Typography
          role="alert"
          variant="bodyMedium"
          color="veryHigh"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </Typography>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Typography
              variant="label"
              color="veryHigh"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.actionLabel}
            >
              {action.label}
            </Typography>
          </Touchable>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 10, paddingVertical: spacing.md },
  compactCard: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  texts: { flex: 1 },
  message: { fontSize: 15, lineHeight: 20 },
  // The negative margins give a 48 pt touch target without adding its height.
  action: {
    alignSelf: 'flex-start',
    marginTop: -10,
    marginBottom: -13,
    paddingVertical: 13,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
