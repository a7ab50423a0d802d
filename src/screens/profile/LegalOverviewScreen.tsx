import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';
import type { ScreenProps } from '../../navigation/routeParams';
import {
  LEGAL_DOCUMENTS,
  type LegalDocumentName,
} from '../account/legalDocuments';

const DOCUMENT_ORDER: LegalDocumentName[] = [
  'privacy',
  'deviceNotice',
  'terms',
];

export function LegalOverviewScreen({
  navigation,
}: ScreenProps<'LegalOverview'>) {
  const { t } = useTranslation(['profile', 'legal']);

  return (
    <Screen header={<ScreenHeader title={t('legal.title')} />}>
      <Typography color="textMuted">
        {t('legal:deviceNotice.summary')}
      </Typography>
      <RowGroup>
        {DOCUMENT_ORDER.map(documentName => (
          <ListRow
            key={documentName}
            {...LEGAL_DOCUMENTS[documentName]}
            title={t(`legal:${documentName}.title`)}
            onPress={() =>
              navigation.navigate('LegalText', { document: documentName })
            }
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
