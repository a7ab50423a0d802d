import { Stack } from '../../navigation/Stack';

export type ProtocolWeekRouteParams = {
  ProtocolWeekDetails: { startDate: string };
  ProtocolWeekList: undefined;
};

export const protocolWeekScreens = <Stack.Group>{null}</Stack.Group>;
