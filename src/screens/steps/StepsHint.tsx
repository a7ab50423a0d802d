import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme/metrics';
import { useStepsAccess } from './useStepsAccess';

export function StepsHint() {
  const { t } = useTranslation('steps');
  const { status, accessSheet, openAccessSheet } = useStepsAccess();
  const isNarrow = useIsNarrowLayout();
  const isVisible = status !== null && status !== 'automatic';
  const hasAction = status !== 'unavailable';
  const hint = status === 'empty' ? 'empty' : 'allow';

  return (
    <>
      {isVisible && (
        <Card
          tone="blue"
          onPress={hasAction ? openAccessSheet : undefined}
          style={styles.card}
        >
          {!isNarrow && (
            <Icon name="information-outline" size={22} color="blue" />
          )}
          <Typography variant="bodyMedium" color="blue" style={styles.message}>
            {hasAction ? (
              <>
                <Typography
                  variant="bodyMedium"
                  color="blue"
                  style={styles.link}
                >
                  {t(`hint.${hint}.link`)}
                </Typography>{' '}
                {t(`hint.${hint}.text`)}
              </>
            ) : (
              t('hint.unavailable')
            )}
          </Typography>
        </Card>
      )}
      {accessSheet}
    </>
  );
}

const textSize = { fontSize: 15, lineHeight: 21 };

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  message: { ...textSize, flex: 1 },
  link: { ...textSize, textDecorationLine: 'underline' },
});
