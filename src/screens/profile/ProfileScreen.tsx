import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { Typography } from '../../components/Typography';
import { AccountRows } from './AccountRows';
import { GeneralRows } from './GeneralRows';
import { HealthRows } from './HealthRows';
import { SignOutRows } from './SignOutRows';

export function ProfileScreen() {
  const { t } = useTranslation('profile');
  return (
    <Screen header={<TabHeader title={t('title')} />}>
      <AccountRows />
      <HealthRows />
      <GeneralRows />
      <SignOutRows />
      <Typography variant="caption" color="textMuted" align="center">
        {t('version', { version })}
      </Typography>
    </Screen>
  );
}
