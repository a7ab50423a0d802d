import { Stack } from '../../navigation/Stack';
import { AccountDetailsScreen } from './AccountDetailsScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { FeedbackScreen } from './FeedbackScreen';
import { LegalOverviewScreen } from './LegalOverviewScreen';
import { LicensesScreen } from './LicensesScreen';
import { MonitorScreen } from './MonitorScreen';
import { PatientNameScreen } from './PatientNameScreen';

export type ProfileRouteParams = {
  AccountDetails: undefined;
  DeleteAccount: undefined;
  Feedback: undefined;
  LegalOverview: undefined;
  Licenses: undefined;
  Monitor: undefined;
  PatientName: undefined;
};

export const profileScreens = (
  <Stack.Group>
    <Stack.Screen name="AccountDetails" component={AccountDetailsScreen} />
    <Stack.Screen name="LegalOverview" component={LegalOverviewScreen} />
    <Stack.Screen name="Monitor" component={MonitorScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="Feedback" component={FeedbackScreen} />
    <Stack.Screen name="Licenses" component={LicensesScreen} />
    <Stack.Screen name="PatientName" component={PatientNameScreen} />
  </Stack.Group>
);
