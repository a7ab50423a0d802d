import {
  buildLesson,
  buildQuiz,
  buildSelfTest,
  buildText,
  buildTip,
} from '../../test/factories/contentItem';
import {
  calculateMaximumScore,
  estimateMinutes,
  findSelfTestResult,
  listSupportedItems,
  pickDailyTip,
  scoreQuiz,
  scoreSelfTest,
  type ContentItem,
} from './learnItems';

describe('listSupportedItems', () => {
  it('sorts by topic, then by order', () => {
    const items = [
      buildLesson({ id: 'c', topic: 'sleep' }),
      buildLesson({ id: 'b', order: 2 }),
      buildLesson({ id: 'a' }),
    ];
    expect(listSupportedItems(items).map(item => item.id)).toEqual([
      'a',
      'b',
      'c',
    ]);
  });

  it.each([{ type: 'video' }, { topic: 'weight' }])(
    'omits an item with %j',
    overrides => {
      expect(
        listSupportedItems([{ ...buildTip(), ...overrides } as ContentItem]),
      ).toEqual([]);
    },
  );
});

describe('pickDailyTip', () => {
  it('alternates topics and repeats only after every tip', () => {
    const tips = [
      buildTip({ id: 'bp1' }),
      buildTip({ id: 'bp2' }),
      buildTip({ id: 'sleep1', topic: 'sleep' }),
    ];
    const dates = ['1970-01-01', '1970-01-02', '1970-01-03', '1970-01-04'];
    expect(dates.map(date => pickDailyTip(tips, date)?.id)).toEqual([
      'bp1',
      'sleep1',
      'bp2',
      'bp1',
    ]);
  });

  it('returns undefined without tips', () => {
    expect(pickDailyTip([buildLesson()], '2027-01-12')).toBeUndefined();
  });
});

it('rounds the reading time up', () => {
  const text = buildText('word '.repeat(200));
  expect(
    estimateMinutes(
      buildLesson({ pages: [{ picture: 'heart', heading: text, text }] }),
    ),
  ).toBe(2);
});

it('scores one point per correct quiz answer', () => {
  expect(scoreQuiz(buildQuiz(), [0, 1])).toBe(1);
});

describe('self-test', () => {
  it('sums the points of the selected options', () => {
    expect(scoreSelfTest(buildSelfTest(), [1, 0])).toBe(2);
  });

  it('sums the highest options for the maximum', () => {
    expect(calculateMaximumScore(buildSelfTest())).toBe(4);
  });

  it.each([
    [0, 'Little salt'],
    [3, 'Little salt'],
    [4, 'Much salt'],
  ])('interprets score %i as "%s"', (score, expected) => {
    expect(findSelfTestResult(buildSelfTest(), score)?.title.en).toBe(expected);
  });
});
