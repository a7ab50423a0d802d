import { Stack } from '../../navigation/Stack';
import { ProtocolWeekDetailsScreen } from './ProtocolWeekDetailsScreen';
import { ProtocolWeekListScreen } from './ProtocolWeekListScreen';

export type ProtocolWeekRouteParams = {
  ProtocolWeekDetails: { startDate: string };
  ProtocolWeekList: undefined;
};

export const protocolWeekScreens = (
  <Stack.Group>
    <Stack.Screen
      name="ProtocolWeekDetails"
      component={ProtocolWeekDetailsScreen}
    />
    <Stack.Screen name="ProtocolWeekList" component={ProtocolWeekListScreen} />
  </Stack.Group>
);
