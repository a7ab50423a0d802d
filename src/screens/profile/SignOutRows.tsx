import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SignOutSheet } from './SignOutSheet';

export function SignOutRows() {
  const { t } = useTranslation('profile');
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
      </RowGroup>
      <SignOutSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
