import { groupByDate } from './groupByDate';

it('returns groups and their entries newest first', () => {
  const groups = groupByDate(
    [
      { id: 'a', date: '2027-01-10' },
      { id: 'b', date: '2027-01-11' },
      { id: 'c', date: '2027-01-11' },
    ],
    entry => entry.date,
  );
  expect(groups).toMatchObject([
    { date: '2027-01-11', entries: [{ id: 'c' }, { id: 'b' }] },
    { date: '2027-01-10', entries: [{ id: 'a' }] },
  ]);
});

it('merges entries of one date that are not adjacent', () => {
  const groups = groupByDate(
    [
      { id: 'a', date: '2027-01-11' },
      { id: 'b', date: '2027-01-10' },
      { id: 'c', date: '2027-01-11' },
    ],
    entry => entry.date,
  );
  expect(groups).toMatchObject([
    { date: '2027-01-11', entries: [{ id: 'c' }, { id: 'a' }] },
    { date: '2027-01-10', entries: [{ id: 'b' }] },
  ]);
});
