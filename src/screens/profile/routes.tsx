import { Stack } from '../../navigation/Stack';
import { AccountDetailsScreen } from './AccountDetailsScreen';
import { LegalOverviewScreen } from './LegalOverviewScreen';
import { MonitorScreen } from './MonitorScreen';

export type ProfileRouteParams = {
  AccountDetails: undefined;
  LegalOverview: undefined;
  Monitor: undefined;
};

export const profileScreens = (
  <Stack.Group>
    <Stack.Screen name="AccountDetails" component={AccountDetailsScreen} />
    <Stack.Screen name="LegalOverview" component={LegalOverviewScreen} />
    <Stack.Screen name="Monitor" component={MonitorScreen} />
  </Stack.Group>
);
