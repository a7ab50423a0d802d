import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../components/HeroCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';
import { shareDataExport } from '../../redux/dataExport/dataExportThunks';
import { useAppDispatch } from '../../redux/hooks';
import { ShareFooter } from './ShareFooter';
import { useShareAction } from './useShareAction';

const CONTENTS = [
  { name: 'diaries', icon: 'heart-pulse', tone: 'rose' },
  { name: 'plan', icon: 'flag-outline', tone: 'accent' },
  { name: 'coach', icon: 'message-text-outline', tone: 'indigo' },
] as const;

export function DataExportScreen() {
  const { t } = useTranslation('dataExport');
  const dispatch = useAppDispatch();
  const { progress, hasFailed, scrollRef, runShareTask } = useShareAction();

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={t('title')} />}
      footer={
        <ShareFooter
          namespace="dataExport"
          progress={progress}
          onPress={() =>
            runShareTask(onProgress => dispatch(shareDataExport(onProgress)))
          }
        />
      }
    >
      {hasFailed && <Notice kind="error" message={t('failed')} />}
      <HeroCard title={t('heading')}>
        <Typography color="onPrimaryContainer">{t('intro')}</Typography>
      </HeroCard>
      <RowGroup>
        {CONTENTS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`contents.${name}.title`)}
            subtitle={t(`contents.${name}.subtitle`)}
          />
        ))}
      </RowGroup>
      <Notice icon="lock-open-outline" message={t('privacy')} />
    </Screen>
  );
}
