import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useAppDispatch } from '../../redux/hooks';
import { endStrategy } from '../../redux/medicationReview/medicationReviewThunks';

interface StrategyRowProps extends Pick<
  ListRowProps,
  'icon' | 'tone' | 'subtitle'
> {
  strategy: Parameters<typeof endStrategy>[0];
}

export function StrategyRow({ strategy, ...rowProps }: StrategyRowProps) {
  const { t } = useTranslation('reminders');
  const dispatch = useAppDispatch();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { save } = useSaveAction(() => dispatch(endStrategy(strategy)));
  const title = t(`strategies.${strategy}.title`);

  async function handleConfirm() {
    setIsSheetVisible(false);
    await save();
  }

  return (
    <>
      <ListRow
        {...rowProps}
        title={title}
        control={
          <ActionButton
            variant="secondary"
            compact
            label={t('strategies.end')}
            aria-label={t('strategies.endLabel', { title })}
            onPress={() => setIsSheetVisible(true)}
          />
        }
      />
      <ConfirmSheet
        visible={isSheetVisible}
        title={t(`strategies.${strategy}.question`)}
        message={t(`strategies.${strategy}.consequence`)}
        confirmLabel={t('strategies.end')}
        onConfirm={handleConfirm}
        onCancel={() => setIsSheetVisible(false)}
      />
    </>
  );
}
