import type { GlucoseAlertLevel } from '../../domain/glucoseAdvice';
import { Stack } from '../../navigation/Stack';
import { GlucoseAdviceScreen } from './GlucoseAdviceScreen';
import { GlucoseEntryScreen } from './GlucoseEntryScreen';

export type GlucoseRouteParams = {
  GlucoseEntry: { entryId?: string } | undefined;
  GlucoseAdvice: {
    level: GlucoseAlertLevel;
    source: 'saved' | 'unsaved' | 'outOfRange' | 'meterLimit';
    /** The value with its unit, or the meter's code. */
    valueText: string;
  };
};

export const glucoseScreens = (
  <Stack.Group>
    <Stack.Screen name="GlucoseEntry" component={GlucoseEntryScreen} />
    <Stack.Screen name="GlucoseAdvice" component={GlucoseAdviceScreen} />
  </Stack.Group>
);
