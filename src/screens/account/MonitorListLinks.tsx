import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { displayToast } from '../../components/toast';
import { MONITOR_LIST_URLS } from '../../domain/contacts';

const MONITOR_LISTS = [
  { name: 'hochdruckliga', icon: 'seal', tone: 'accent' },
  { name: 'strideBp', icon: 'earth', tone: 'blue' },
] as const;

export function MonitorListLinks() {
  const { t } = useTranslation('account');

  function openList(url: string) {
    Linking.openURL(url).catch(() =>
      displayToast({
        kind: 'error',
        message: t('monitorLists.openFailed', { url }),
      }),
    );
  }

  return (
    <RowGroup>
      {MONITOR_LISTS.map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          role="link"
          icon={icon}
          tone={tone}
          title={t(`monitorLists.${name}.title`)}
          subtitle={t(`monitorLists.${name}.subtitle`)}
          trailingIcon="open-in-new"
          onPress={() => openList(MONITOR_LIST_URLS[name])}
        />
      ))}
    </RowGroup>
  );
}
