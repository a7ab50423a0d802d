import { reuseDoseTimeIds } from './doseTimes';

type TimesById = Record<string, string>;

function matchTimes(previous: TimesById, edited: TimesById): TimesById {
  const toDoseTimes = (timesById: TimesById) =>
    Object.entries(timesById).map(([id, time]) => ({
      id,
      time,
      quantity: null,
    }));
  const times = reuseDoseTimeIds(
    toDoseTimes(previous),
    toDoseTimes(edited),
    () => 'created',
  );
  return Object.fromEntries(times.map(({ id, time }) => [id, time]));
}

describe('reuseDoseTimeIds', () => {
  it('treats a removal plus an addition as a move', () => {
    expect(matchTimes({ a: '16:00' }, { x: '17:50' })).toEqual({ a: '17:50' });
  });

  it('pairs an added time with the nearest removed time', () => {
    expect(matchTimes({ a: '08:00', b: '20:00' }, { x: '19:00' })).toEqual({
      b: '19:00',
    });
  });

  it('prefers the id of a changed time to a nearer removed time', () => {
    expect(matchTimes({ a: '08:00', b: '20:00' }, { a: '19:00' })).toEqual({
      a: '19:00',
    });
  });

  it('keeps the id of a time that exists before and after', () => {
    expect(matchTimes({ a: '08:00' }, { a: '14:00', x: '08:00' })).toEqual({
      a: '08:00',
      created: '14:00',
    });
  });
});
