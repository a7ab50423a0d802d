import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import {
  calculateMaximumScore,
  findSelfTestResult,
  type SelfTest,
} from '../../domain/learnItems';
import { useAppSelector } from '../../redux/hooks';
import { selectContentItem } from '../../redux/learn/learnSelectors';
import { ITEM_APPEARANCES } from './appearances';
import { ItemRow } from './ItemRow';
import { Paragraphs } from './Paragraphs';
import { ResultScreen } from './ResultScreen';
import { SourceList } from './SourceList';
import { useContentText } from './useContentText';

interface SelfTestResultViewProps {
  selfTest: SelfTest;
  score: number;
  onRepeat(): void;
}

export function SelfTestResultView({
  selfTest,
  score,
  onRepeat,
}: SelfTestResultViewProps) {
  const { t } = useTranslation('learn');
  const getText = useContentText();
  const result = findSelfTestResult(selfTest, score);
  const nextItem = useAppSelector(
    state => result && selectContentItem(state, result.nextItemId),
  );
  if (!result) {
    return null;
  }
  // A stored score may exceed the maximum of a test that was shortened since.
  const total = Math.max(calculateMaximumScore(selfTest), score);
  return (
    <ResultScreen
      item={selfTest}
      graphic={
        <>
          <IconTile isRound {...ITEM_APPEARANCES.selftest} size={72} />
          <Badge tone="indigo" label={t('selfTest.score', { score, total })} />
        </>
      }
      heading={getText(result.title)}
    >
      <Paragraphs text={getText(result.text)} />
      <Notice message={t('selfTest.noDiagnosis')} />
      <SectionHeading title={t('selfTest.nextStep')} />
      <Paragraphs text={getText(result.nextStep)} />
      {nextItem && (
        <RowGroup>
          <ItemRow replacesScreen item={nextItem} />
        </RowGroup>
      )}
      <ActionButton
        variant="secondary"
        icon="refresh"
        label={t('selfTest.repeat')}
        onPress={onRepeat}
      />
      <SourceList sources={selfTest.sources} />
    </ResultScreen>
  );
}
