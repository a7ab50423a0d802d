import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { size, spacing } from '../../theme/metrics';
import { WeekOutlookNotice } from '../protocolWeek/WeekOutlookNotice';
import { DueReviewCard } from '../sleepTherapy/DueReviewCard';
import { StatusNotices } from '../status/StatusNotices';
import { CoachCard } from './CoachCard';
import { DueDoses } from './DueDoses';
import { Greeting } from './Greeting';
import { LowStockNotice } from './LowStockNotice';
import { MeasurementHero } from './MeasurementHero';
import { ProtocolWeekCard } from './ProtocolWeekCard';
import { SummaryTiles } from './SummaryTiles';
import { TodayTasks } from './TodayTasks';
import { WeekOfferNotice } from './WeekOfferNotice';

export function TodayScreen() {
  const isNarrow = useIsNarrowLayout();
  return (
    <Screen header={!isNarrow && <Greeting />}>
      {/* At large text, a pinned greeting would crowd out the tasks. */}
      {isNarrow && (
        <View style={styles.scrollingGreeting}>
          <Greeting />
        </View>
      )}
      <StatusNotices />
      <MeasurementHero />
      <DueDoses />
      <WeekOutlookNotice />
      <DueReviewCard />
      <CoachCard />
      <LowStockNotice />
      <WeekOfferNotice />
      <SummaryTiles />
      <TodayTasks />
      <ProtocolWeekCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollingGreeting: {
    marginHorizontal: -size.screenPadding,
    marginVertical: -spacing.xs,
  },
});
