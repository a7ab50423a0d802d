import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Chip } from '../../components/Chip';
import { RowGroup } from '../../components/RowGroup';
import { Typography } from '../../components/Typography';
import type {
  SafetyAnswers,
  SafetyQuestion,
} from '../../domain/sleepTherapySafety';
import { spacing } from '../../theme/metrics';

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
  return (
    <RowGroup>
      {questions.map(question => {
        const label = t(`questions.${question}`);
        return (
          <View key={question} style={styles.question}>
            <Typography variant="bodyMedium">{label}</Typography>
            <View role="radiogroup" aria-label={label} style={styles.choices}>
              {[true, false].map(answer => {
                const answerLabel = t(answer ? 'yes' : 'no');
                return (
                  <Chip
                    key={answerLabel}
                    role="radio"
                    label={answerLabel}
                    aria-label={`${answerLabel}, ${label}`}
                    selected={answers[question] === answer}
                    onPress={() => onChange({ ...answers, [question]: answer })}
                    style={styles.choice}
                  />
                );
              })}
            </View>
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
  choices: { flexDirection: 'row', gap: spacing.sm },
  choice: { flex: 1 },
});
