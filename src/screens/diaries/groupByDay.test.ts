import { groupByDay } from './groupByDay';

it('returns days and their entries newest first', () => {
  const groups = groupByDay([
    { id: 'a', date: '2027-01-10' },
    { id: 'b', date: '2027-01-11' },
    { id: 'c', date: '2027-01-11' },
  ]);
  expect(groups).toMatchObject([
    { date: '2027-01-11', entries: [{ id: 'c' }, { id: 'b' }] },
    { date: '2027-01-10', entries: [{ id: 'a' }] },
  ]);
});

it('merges entries of one date that are not adjacent', () => {
  const groups = groupByDay([
    { id: 'a', date: '2027-01-11' },
    { id: 'b', date: '2027-01-10' },
    { id: 'c', date: '2027-01-11' },
  ]);
  expect(groups).toMatchObject([
    { date: '2027-01-11', entries: [{ id: 'c' }, { id: 'a' }] },
    { date: '2027-01-10', entries: [{ id: 'b' }] },
  ]);
});
