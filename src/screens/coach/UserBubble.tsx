import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../components/Typography';
import { useTheme } from '../../theme/useTheme';

export function UserBubble({ text }: { text: string }) {
  const { t } = useTranslation('coach');
  const { colors } = useTheme();
  return (
    <View
      accessible
      aria-label={t('userMessage', { text })}
      style={[styles.bubble, { backgroundColor: colors.primary }]}
    >
      <Typography color="onPrimary">{text}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '86%',
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: 18,
    borderBottomRightRadius: 4,
  },
});
