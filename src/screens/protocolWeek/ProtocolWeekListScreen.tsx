import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { EmptyDiaryIllustration } from '../../assets/illustrations/EmptyDiaryIllustration';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { Screen, SCREEN_CONTENT_STYLE } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppSelector } from '../../redux/hooks';
import {
  selectLatestProtocolWeek,
  selectWeekStartDates,
} from '../../redux/protocolWeek/protocolWeekSelectors';
import { useStartWeek } from './useStartWeek';
import { WeekListItem } from './WeekListItem';

export function ProtocolWeekListScreen() {
  const { t } = useTranslation('protocolWeek');
  const startDates = useAppSelector(selectWeekStartDates);
  const isWeekActive = useAppSelector(
    state => selectLatestProtocolWeek(state)?.status === 'active',
  );
  const { startWeek, isSaving } = useStartWeek();

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title={t('list.title')} />}
      footer={
        isWeekActive ? undefined : (
          <ActionButton
            label={t('start')}
            loading={isSaving}
            onPress={startWeek}
          />
        )
      }
    >
      <FlatList
        data={startDates}
        keyExtractor={startDate => startDate}
        windowSize={5}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        renderItem={({ item }) => <WeekListItem startDate={item} />}
        ListEmptyComponent={
          <EmptyState
            illustration={<EmptyDiaryIllustration />}
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
