import { StyleSheet, View } from 'react-native';
import { Typography } from '../../components/Typography';
import { spacing } from '../../theme/metrics';

interface FormIntroductionProps {
  headline: string;
  message?: string;
}

export function FormIntroduction({ headline, message }: FormIntroductionProps) {
  return (
    <View style={styles.introduction}>
      <Typography role="heading" variant="title">
        {headline}
      </Typography>
      {message ? <Typography color="textMuted">{message}</Typography> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingVertical: spacing.sm },
});
