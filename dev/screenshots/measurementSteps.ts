import { buildSession } from '../../test/factories/measurementSession';
import { buildMedication } from '../../test/factories/medication';
import { buildProtocolWeek } from '../../test/factories/protocolWeek';
import type { Records } from './accounts';
import type { PreviewApp } from './PreviewApp';

/** At the default time, the morning of day 4 is due. */
export function buildActiveWeekRecords(): Records {
  return {
    protocolWeeks: [buildProtocolWeek('2027-01-09')],
    medications: [buildMedication({ startDate: '2027-01-12' })],
    measurementSessions: ['2027-01-09', '2027-01-10', '2027-01-11'].flatMap(
      date => [
        buildSession({ date, slot: 'morning', avgSys: 138, avgDia: 86 }),
        buildSession({ date, slot: 'evening', avgSys: 131, avgDia: 82 }),
      ],
    ),
  };
}

/** `digits` are the keypad presses of a whole reading, as `1428872`. */
export async function saveReading(
  app: PreviewApp,
  digits: string,
): Promise<void> {
  await app.pressDigits(digits);
  // Large text shortens the label.
  await app
    .getControl('bloodPressure:entry.save')
    .or(app.getControl('common:save'))
    .click();
}
