import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';
import type { ContentItem } from '../../domain/learnItems';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/metrics';
import { useContentText } from './useContentText';

interface ResultScreenProps {
  item: ContentItem;
  graphic: ReactNode;
  heading: string;
  message?: string;
  children: ReactNode;
}

export function ResultScreen({
  item,
  graphic,
  heading,
  message,
  children,
}: ResultScreenProps) {
  const { t } = useTranslation('common');
  const getText = useContentText();
  const navigation = useNavigation();
  useAnnouncement(heading);
  return (
    <Screen
      header={
        <ScreenHeader title={getText(item.title)} navigationIcon="close" />
      }
      footer={
        <ActionButton label={t('done')} onPress={() => navigation.goBack()} />
      }
    >
      <View style={styles.summary}>
        {graphic}
        <Typography role="heading" variant="title" align="center">
          {heading}
        </Typography>
        {message ? (
          <Typography color="textMuted" align="center">
            {message}
          </Typography>
        ) : null}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
});
