import { Screen } from '../../components/Screen';
import { WeekOutlookNotice } from '../protocolWeek/WeekOutlookNotice';
import { StatusNotices } from '../status/StatusNotices';
import { CoachCard } from './CoachCard';
import { Greeting } from './Greeting';
import { LastReadingCard } from './LastReadingCard';
import { MeasurementHero } from './MeasurementHero';
import { ProtocolWeekCard } from './ProtocolWeekCard';
import { TodayTasks } from './TodayTasks';
import { WeekOfferNotice } from './WeekOfferNotice';

export function TodayScreen() {
  return (
    <Screen header={<Greeting />}>
      <StatusNotices />
      <MeasurementHero />
      <WeekOutlookNotice />
      <CoachCard />
      <WeekOfferNotice />
      <LastReadingCard />
      <TodayTasks />
      <ProtocolWeekCard />
    </Screen>
  );
}
