import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SignOutSheet } from './SignOutSheet';

export function SignOutRows() {
  const { t } = useTranslation(['profile', 'account']);
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="logout"
          trailingIcon={null}
          title={t('signOut.row')}
          onPress={() => setIsSheetVisible(true)}
        />
        <ListRow
          destructive
          icon="trash-can-outline"
          trailingIcon={null}
          title={t('account:deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <SignOutSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
