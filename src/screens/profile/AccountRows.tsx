import { useNavigation } from '@react-navigation/native';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { selectUser } from '../../redux/account/accountSlice';
import { useAppSelector } from '../../redux/hooks';
import { useBackupStatus } from './useBackupStatus';

export function AccountRows() {
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  const backupStatus = useBackupStatus();
  const isNarrow = useIsNarrowLayout();
  if (!user) {
    return null;
  }

  return (
    <RowGroup>
      <ListRow
        leading={!isNarrow && <IconTile isRound icon="account" tone="accent" />}
        title={user.email}
        subtitle={backupStatus.label}
        onPress={() => navigation.navigate('AccountDetails')}
      />
    </RowGroup>
  );
}
