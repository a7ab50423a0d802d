import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyDiaryIllustration } from '../../assets/illustrations/EmptyDiaryIllustration';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/routeParams';
import { useAppSelector } from '../../redux/hooks';
import { selectRecordById } from '../../redux/records/recordSelectors';
import { GlucoseForm } from './GlucoseForm';

export function GlucoseEntryScreen({
  navigation,
  route,
}: ScreenProps<'GlucoseEntry'>) {
  const { t } = useTranslation(['glucose', 'common']);
  const entryId = route.params?.entryId;
  const storedEntry = useAppSelector(state =>
    entryId ? selectRecordById(state, 'glucoseEntries', entryId) : undefined,
  );
  // Keeps the form and its input if the entry is deleted while it is open.
  const [initialEntry] = useState(storedEntry);
  const entry = storedEntry ?? initialEntry;

  if (entryId && !entry) {
    return (
      <Screen header={<ScreenHeader title={t('title')} />}>
        <EmptyState
          illustration={<EmptyDiaryIllustration emblem="drop" />}
          title={t('entry.notFound')}
          action={{
            label: t('common:close'),
            onPress: () => navigation.goBack(),
          }}
        />
      </Screen>
    );
  }
  return <GlucoseForm entry={entry} />;
}
