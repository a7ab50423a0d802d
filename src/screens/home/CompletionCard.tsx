import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';

export function CompletionCard({ hasMissedTask }: { hasMissedTask: boolean }) {
  const { t } = useTranslation('home');
  const key = hasMissedTask ? 'noneOpen' : 'allDone';
  return (
    <RowGroup>
      <ListRow
        icon={hasMissedTask ? 'weather-sunset' : 'check-all'}
        tone="accent"
        title={t(`tasks.${key}.title`)}
        subtitle={t(`tasks.${key}.message`)}
      />
    </RowGroup>
  );
}
