import { useTranslation } from 'react-i18next';
import { SectionHeading } from '../../components/SectionHeading';
import { Typography } from '../../components/Typography';
import { MonitorListLinks } from '../account/MonitorListLinks';
import { ProfileTextScreen } from './ProfileTextScreen';

export function MonitorScreen() {
  const { t } = useTranslation(['profile', 'account']);
  return (
    <ProfileTextScreen
      fieldName="monitorModel"
      title={t('monitor.screenTitle')}
      label={t('monitor.label')}
      hint={t('monitor.hint')}
    >
      <SectionHeading title={t('account:monitorLists.title')} />
      <Typography color="textMuted">
        {t('account:monitorLists.intro')}
      </Typography>
      <MonitorListLinks />
    </ProfileTextScreen>
  );
}
