import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { FeedbackRow } from './FeedbackRow';
import { LanguageRow } from './LanguageRow';

export function GeneralRows() {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();

  return (
    <>
      <RowGroup>
        <ListRow
          icon="file-document-outline"
          title={t('report')}
          onPress={() => navigation.navigate('Report')}
        />
        <ListRow
          icon="tray-arrow-down"
          title={t('export')}
          onPress={() => navigation.navigate('DataExport')}
        />
        <FeedbackRow />
      </RowGroup>
      <RowGroup>
        <LanguageRow />
        <ListRow
          icon="shield-check-outline"
          title={t('legal.title')}
          onPress={() => navigation.navigate('LegalOverview')}
        />
        <ListRow
          icon="license"
          title={t('licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </RowGroup>
    </>
  );
}
