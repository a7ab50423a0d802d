import { Screen } from '../../components/Screen';
import { StatusNotices } from '../status/StatusNotices';
import { CoachCard } from './CoachCard';
import { Greeting } from './Greeting';
import { LastReadingCard } from './LastReadingCard';
import { MeasurementHero } from './MeasurementHero';
import { ProtocolWeekCard } from './ProtocolWeekCard';
import { TodayTasks } from './TodayTasks';

export function TodayScreen() {
  return (
    <Screen header={<Greeting />}>
      <StatusNotices />
      <MeasurementHero />
      <CoachCard />
      <LastReadingCard />
      <TodayTasks />
      <ProtocolWeekCard />
    </Screen>
  );
}
