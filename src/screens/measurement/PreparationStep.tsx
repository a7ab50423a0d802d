import { useTranslation } from 'react-i18next';
import { PostureIllustration } from '../../assets/illustrations/PostureIllustration';
import { ActionButton } from '../../components/ActionButton';
import { CheckboxRow } from '../../components/CheckboxRow';
import { CoachBubble } from '../../components/CoachBubble';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { CHECKLIST_ITEMS } from '../../domain/measurementFlow';
import type { StepOf } from '../../domain/measurementStep';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useAppSelector } from '../../redux/hooks';
import {
  selectCurrentSlot,
  selectHasSessions,
} from '../../redux/measurement/measurementSelectors';
import { FlowHeader } from './FlowHeader';
import { TechniqueButton } from './TechniqueButton';
import { TechniqueGuide } from './TechniqueGuide';
import { useSendEvent } from './useSendEvent';

const ITEM_APPEARANCES = {
  stimulants: { icon: 'coffee-off-outline', tone: 'elevated' },
  seated: { icon: 'seat-outline', tone: 'accent' },
  arm: { icon: 'heart-outline', tone: 'rose' },
} as const;

export function PreparationStep({ step }: { step: StepOf<'preparation'> }) {
  const { t } = useTranslation('measurement');
  const sendEvent = useSendEvent();
  const slot = useAppSelector(selectCurrentSlot);
  const isCompact = useIsCompactLayout();
  const isFirstTime = !useAppSelector(selectHasSessions);
  useAnnouncement(
    t(isFirstTime ? 'preparation.introduction' : 'preparation.heading'),
  );
  const restButton = (
    <ActionButton
      variant="secondary"
      icon="timer-outline"
      label={t('preparation.rest')}
      onPress={() => sendEvent({ type: 'restStarted' })}
    />
  );

  return (
    <Screen
      header={
        <FlowHeader
          title={t(`preparation.title.${slot}`)}
          stage="preparation"
        />
      }
      footer={
        <>
          <ActionButton
            label={t('preparation.ready')}
            onPress={() => sendEvent({ type: 'preparationConfirmed' })}
          />
          {!isCompact && restButton}
        </>
      }
    >
      {isFirstTime ? (
        <>
          <CoachBubble hasAvatar text={t('preparation.introduction')} />
          <TechniqueGuide />
        </>
      ) : (
        <PostureIllustration height={isCompact ? 110 : 200} />
      )}
      <Typography role="heading" variant="title">
        {t('preparation.heading')}
      </Typography>
      <RowGroup>
        {CHECKLIST_ITEMS.map(item => (
          <CheckboxRow
            key={item}
            {...ITEM_APPEARANCES[item]}
            title={t(`preparation.items.${item}.title`)}
            subtitle={t(`preparation.items.${item}.hint`)}
            checked={step.checkedItems.includes(item)}
            onChange={() => sendEvent({ type: 'checklistItemToggled', item })}
          />
        ))}
      </RowGroup>
      {!isFirstTime && <TechniqueButton />}
      {isCompact && restButton}
    </Screen>
  );
}
