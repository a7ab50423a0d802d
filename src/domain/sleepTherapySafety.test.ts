import { buildSession } from '../../test/factories/measurementSession';
import { buildSleepTherapy } from '../../test/factories/sleepTherapy';
import { listApprovalReasons } from './sleepTherapySafety';

test('a positive answer requires approval', () => {
  const answers = { epilepsy: false, shiftWork: true };
  expect(listApprovalReasons(answers, [], undefined)).toEqual(['answers']);
});

test.each([
  [159, 99, []],
  [160, 80, ['bloodPressure']],
  [140, 100, ['bloodPressure']],
])('an average of %i/%i gives the reasons %j', (sys, dia, expectedReasons) => {
  const sessions = [buildSession({ readings: [{ sys, dia }] })];
  expect(listApprovalReasons({}, sessions, undefined)).toEqual(expectedReasons);
});

test('a start after a safety stop requires approval', () => {
  const previous = buildSleepTherapy({
    stoppedOn: '2027-01-11',
    stopReason: 'safety',
  });
  expect(listApprovalReasons({}, [], previous)).toEqual(['safetyStop']);
});
