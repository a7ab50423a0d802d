import { Screen } from '../../components/Screen';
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
  return (
    <Screen header={<Greeting />}>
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
