import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';
import type { Tip } from '../../domain/learnItems';
import { Paragraphs } from './Paragraphs';
import { SourceList } from './SourceList';
import { useContentText } from './useContentText';

export function TipView({ tip }: { tip: Tip }) {
  const { t } = useTranslation('learn');
  const getText = useContentText();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('tips.one')}
          subtitle={t(`topics.${tip.topic}`)}
        />
      }
    >
      <Card large tone="elevated">
        <Icon name="lightbulb-on-outline" size={40} color="elevated" />
        <Typography role="heading" variant="title">
          {getText(tip.title)}
        </Typography>
        <Paragraphs text={getText(tip.text)} />
      </Card>
      <SourceList sources={tip.sources} />
    </Screen>
  );
}
