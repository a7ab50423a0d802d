import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DoseRow } from '../../components/doses/DoseRow';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { isDoseAnswered, type Dose } from '../../domain/doses';
import { TakenTimeSheet } from './TakenTimeSheet';
import { useDoseCorrection } from './useDoseCorrection';

export function DoseCorrectionCard({ dose }: { dose: Dose }) {
  const { t } = useTranslation('doses');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { save } = useDoseCorrection(dose);
  const { status } = dose;

  return (
    <>
      <RowGroup>
        <DoseRow dose={dose} />
        <ListRow
          icon="clock-edit-outline"
          title={t(
            status === 'taken' ? 'action.changeTime' : 'action.enterTime',
          )}
          onPress={() => setIsSheetOpen(true)}
        />
        {(status === 'taken' || status === 'missed') && (
          <ListRow
            icon="minus-circle-outline"
            title={t('action.markSkipped')}
            trailingIcon={null}
            onPress={() => save('skipped')}
          />
        )}
        {isDoseAnswered(dose) && (
          <ListRow
            icon="undo"
            title={t('action.clear')}
            trailingIcon={null}
            onPress={() => save(null)}
          />
        )}
      </RowGroup>
      {isSheetOpen && (
        <TakenTimeSheet dose={dose} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
