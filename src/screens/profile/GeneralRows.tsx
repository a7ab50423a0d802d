import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { LanguageRow } from './LanguageRow';

export function GeneralRows() {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();

  return (
    <RowGroup>
      <LanguageRow />
      <ListRow
        icon="shield-check-outline"
        title={t('legal.title')}
        onPress={() => navigation.navigate('LegalOverview')}
      />
    </RowGroup>
  );
}
