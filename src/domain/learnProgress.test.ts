import {
  buildContentProgress,
  buildLesson,
  buildQuiz,
  buildTip,
} from '../../test/factories/contentItem';
import {
  getResumePageIndex,
  suggestNextItem,
  summarizeProgress,
} from './learnProgress';
import type { ContentProgress } from './records';

const COMPLETED = { completedAt: '2027-01-10T08:00:00.000Z' };
const LATER = { updatedAt: '2027-01-11T08:00:00.000Z' };
const ITEMS = [
  buildQuiz({ id: 'bpQuiz' }),
  buildLesson({ id: 'bp1' }),
  buildLesson({ id: 'sleep1', topic: 'sleep' }),
  buildLesson({ id: 'sleep2', topic: 'sleep' }),
  buildTip(),
];

type ProgressOverrides = Record<string, Partial<ContentProgress>>;

function buildProgressMap(overridesByItemId: ProgressOverrides) {
  return new Map(
    Object.entries(overridesByItemId).map(([itemId, overrides]) => [
      itemId,
      buildContentProgress(itemId, overrides),
    ]),
  );
}

it('counts only the lessons and quizzes that still exist', () => {
  const progress = buildProgressMap({
    bp1: COMPLETED,
    removed: COMPLETED,
    sleep1: { pageIndex: 1 },
  });
  expect(summarizeProgress(ITEMS, progress)).toEqual({
    completedCount: 1,
    totalCount: 4,
  });
});

it('resumes a shortened lesson on its last page', () => {
  expect(
    getResumePageIndex(
      buildLesson(),
      buildContentProgress('lesson', { pageIndex: 4 }),
    ),
  ).toBe(2);
});

it.each<[string, ProgressOverrides, string | undefined]>([
  ['the first lesson at the start', {}, 'bp1'],
  [
    'the lesson that was left last',
    { bp1: { pageIndex: 1 }, sleep2: { pageIndex: 1, ...LATER } },
    'sleep2',
  ],
  ['the next lesson of the latest topic', { sleep1: COMPLETED }, 'sleep2'],
  ['the quiz after the lessons of its topic', { bp1: COMPLETED }, 'bpQuiz'],
  [
    'another topic after a completed one',
    { bp1: COMPLETED, bpQuiz: COMPLETED },
    'sleep1',
  ],
  ['no removed lesson', { removed: { pageIndex: 1 } }, 'bp1'],
  [
    'nothing when all is completed',
    { bp1: COMPLETED, bpQuiz: COMPLETED, sleep1: COMPLETED, sleep2: COMPLETED },
    undefined,
  ],
])('suggests %s', (_name, overrides, expectedId) => {
  expect(suggestNextItem(ITEMS, buildProgressMap(overrides))?.id).toBe(
    expectedId,
  );
});
