import { countDaysBetween, type LocalDate } from './localTime';
import type { Schemas } from './records';
import { sumValues } from './statistics';

export type ContentItem = Schemas['ContentResponse']['items'][number];
export type ContentTopic = Schemas['ContentTopic'];
export type ContentSource = Schemas['ContentSource'];
export type Lesson = Schemas['Lesson'];
export type LessonPage = Schemas['LessonPage'];
export type Quiz = Schemas['Quiz'];
export type SelfTest = Schemas['SelfTest'];
export type SelfTestResult = Schemas['SelfTestResult'];
export type Tip = Schemas['Tip'];

// Records, not arrays, so that a member added to the API is a type error here.
const TOPIC_RANKS: Record<ContentTopic, number> = {
  bp: 0,
  measuring: 1,
  sugar: 2,
  sleep: 3,
};
const ITEM_TYPES: Record<ContentItem['type'], true> = {
  lesson: true,
  quiz: true,
  selftest: true,
  tip: true,
};

export const CONTENT_TOPICS = Object.keys(TOPIC_RANKS) as ContentTopic[];

const WORDS_PER_MINUTE = 130;
const QUESTIONS_PER_MINUTE = { quiz: 2, selftest: 4 };
const EPOCH_DATE = '1970-01-01';

/** Returns the items in reading order, without the types and topics of later releases. */
export function listSupportedItems(
  items: readonly ContentItem[],
): ContentItem[] {
  return items
    .filter(item => item.type in ITEM_TYPES && item.topic in TOPIC_RANKS)
    .sort(
      (a, b) =>
        TOPIC_RANKS[a.topic] - TOPIC_RANKS[b.topic] || a.order - b.order,
    );
}

export function isItemRelevant(
  item: ContentItem,
  hasDiabetes: boolean,
): boolean {
  return hasDiabetes || item.topic !== 'sugar';
}

/** Rotates through all tips, alternating between topics. */
export function pickDailyTip(
  items: readonly ContentItem[],
  date: LocalDate,
): Tip | undefined {
  const tips = items.filter(item => item.type === 'tip');
  const rotation = CONTENT_TOPICS.flatMap(topic =>
    tips
      .filter(tip => tip.topic === topic)
      .map((tip, index) => ({ tip, index })),
  ).sort((a, b) => a.index - b.index);
  return rotation[countDaysBetween(EPOCH_DATE, date) % rotation.length]?.tip;
}

/** Counts English words, so that both languages show the same estimate. */
export function estimateMinutes(item: Lesson | Quiz | SelfTest): number {
  if (item.type !== 'lesson') {
    return Math.ceil(item.questions.length / QUESTIONS_PER_MINUTE[item.type]);
  }
  const wordCount = sumValues(
    item.pages.map(page => page.text.en.split(/\s+/).length),
  );
  return Math.ceil(wordCount / WORDS_PER_MINUTE);
}

export function scoreQuiz(
  quiz: Quiz,
  answerIndexes: readonly number[],
): number {
  return quiz.questions.filter(
    (question, index) => question.correctIndex === answerIndexes[index],
  ).length;
}

export function scoreSelfTest(
  selfTest: SelfTest,
  answerIndexes: readonly number[],
): number {
  return sumValues(
    answerIndexes.map(
      (answerIndex, index) =>
        selfTest.questions[index]?.options[answerIndex]?.points ?? 0,
    ),
  );
}

export function calculateMaximumScore(selfTest: SelfTest): number {
  return sumValues(
    selfTest.questions.map(question =>
      Math.max(...question.options.map(option => option.points)),
    ),
  );
}

export function findSelfTestResult(
  selfTest: SelfTest,
  score: number,
): SelfTestResult | undefined {
  return selfTest.results.filter(result => result.minimumScore <= score).at(-1);
}
