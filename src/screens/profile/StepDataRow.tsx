import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useStepsAccess } from '../steps/useStepsAccess';

export function StepDataRow() {
  const { t } = useTranslation('steps');
  const { status, accessSheet, openAccessSheet } = useStepsAccess();
  return (
    <>
      <ListRow
        icon="shoe-print"
        title={t('title')}
        value={t(`status.${status ?? 'unknown'}`)}
        onPress={openAccessSheet}
      />
      {accessSheet}
    </>
  );
}
