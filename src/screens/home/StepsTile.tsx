import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Typography } from '../../components/Typography';
import type { GoalSummary } from '../../domain/goalProgress';
import { useFormatter } from '../../hooks/useFormatter';

interface StepsTileProps {
  summary: GoalSummary;
  style: StyleProp<ViewStyle>;
}

export function StepsTile({
  summary: { goal, todayValue },
  style,
}: StepsTileProps) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();
  return (
    <Card
      style={style}
      onPress={() => navigation.navigate('GoalDetails', { goalId: goal.id })}
    >
      <Typography variant="caption" color="textMuted">
        {t('steps.title')}
      </Typography>
      <Typography variant="title">{formatNumber(todayValue)}</Typography>
      <View aria-hidden style={styles.bar}>
        <ProgressBar
          progress={todayValue / goal.target}
          label={t('steps.title')}
        />
      </View>
      <Typography variant="caption" color="textMuted">
        {t('steps.target', { target: formatNumber(goal.target) })}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, justifyContent: 'center' },
});
