import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';
import { EMERGENCY_NUMBER, ON_CALL_DOCTOR_NUMBER } from '../../domain/contacts';
import { useFormatter } from '../../hooks/useFormatter';
import type { ScreenProps } from '../../navigation/routeParams';
import { spacing } from '../../theme/metrics';
import { CONSENT_VERSION, LEGAL_DOCUMENTS } from './legalDocuments';

export function LegalTextScreen({ route }: ScreenProps<'LegalText'>) {
  const documentName = route.params.document;
  const { t } = useTranslation('legal');
  const { formatDate } = useFormatter();
  const sections = t(`${documentName}.sections`, {
    returnObjects: true,
    emergencyNumber: EMERGENCY_NUMBER,
    onCallDoctorNumber: ON_CALL_DOCTOR_NUMBER,
  });

  return (
    <Screen
      header={<ScreenHeader title={t(`${documentName}.title`)} />}
      contentStyle={styles.content}
    >
      <Card>
        <IconTile {...LEGAL_DOCUMENTS[documentName]} />
        <Typography variant="bodyMedium">
          {t(`${documentName}.summary`)}
        </Typography>
      </Card>
      {sections.map(({ heading, body }) => (
        <View key={heading} style={styles.section}>
          <Typography role="heading" variant="heading">
            {heading}
          </Typography>
          <Typography>{body}</Typography>
        </View>
      ))}
      <Typography variant="caption" color="textMuted">
        {t('version', { date: formatDate(CONSENT_VERSION, 'long') })}
      </Typography>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  section: { gap: spacing.xs },
});
