import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { RowGroup } from '../../components/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Typography } from '../../components/Typography';
import type {
  SafetyAnswers,
  SafetyQuestion,
} from '../../domain/sleepTherapySafety';
import { spacing } from '../../theme/metrics';

const CHOICES = ['yes', 'no'] as const;

interface QuestionnaireProps {
  questions: readonly SafetyQuestion[];
  answers: SafetyAnswers;
}

export function SafetyQuestions({
  questions,
  answers,
  onChange,
}: QuestionnaireProps & { onChange(answers: SafetyAnswers): void }) {
  const { t } = useTranslation('sleepTherapy');
  const options = CHOICES.map(value => ({ value, label: t(value) }));
  return (
    <RowGroup>
      {questions.map(question => {
        const label = t(`questions.${question}`);
        const choice = answers[question] ? 'yes' : 'no';
        return (
          <View key={question} style={styles.question}>
            <Typography variant="bodyMedium">{label}</Typography>
            <SegmentedControl
              label={label}
              options={options.map(option => ({
                ...option,
                accessibilityLabel: `${option.label}, ${label}`,
              }))}
              value={question in answers ? choice : null}
              onChange={value =>
                onChange({ ...answers, [question]: value === 'yes' })
              }
            />
          </View>
        );
      })}
    </RowGroup>
  );
}

interface SubmitButtonProps extends QuestionnaireProps {
  label: string;
  loading?: boolean;
  onPress(): void;
}

/** Disabled, and labelled with the remaining count, until all `questions` are answered. */
export function SubmitAnswersButton({
  questions,
  answers,
  label,
  ...buttonProps
}: SubmitButtonProps) {
  const { t } = useTranslation('sleepTherapy');
  const count = questions.filter(question => !(question in answers)).length;
  return (
    <ActionButton
      {...buttonProps}
      label={count > 0 ? t('safety.remaining', { count }) : label}
      disabled={count > 0}
    />
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.sm, paddingVertical: spacing.lg },
});
