import type { Lesson, Quiz, SelfTest, Tip } from '../../src/domain/learnItems';
import { createProgressId } from '../../src/domain/learnProgress';
import type { ContentProgress } from '../../src/domain/records';

export function buildText(en: string) {
  return { en, de: `${en} (de)` };
}

function buildCommonFields(id: string, title: string) {
  return {
    id,
    topic: 'bp' as const,
    order: 1,
    title: buildText(title),
    sources: [
      {
        publisher: 'Health body',
        title: 'Guidance',
        url: 'https://example.org/guidance',
      },
    ],
  };
}

export function buildLesson(overrides?: Partial<Lesson>): Lesson {
  return {
    ...buildCommonFields('lesson', 'Pressure basics'),
    type: 'lesson',
    pages: ['First', 'Second', 'Third'].map(ordinal => ({
      picture: 'heart',
      heading: buildText(`${ordinal} page`),
      text: buildText(`${ordinal} text`),
    })),
    ...overrides,
  };
}

/** Two questions, whose correct option is "Yes". */
export function buildQuiz(overrides?: Partial<Quiz>): Quiz {
  return {
    ...buildCommonFields('quiz', 'Pressure quiz'),
    type: 'quiz',
    questions: ['First', 'Second'].map(ordinal => ({
      text: buildText(`${ordinal} question`),
      options: [buildText('Yes'), buildText('No')],
      correctIndex: 0,
      explanation: buildText(`${ordinal} explanation`),
    })),
    ...overrides,
  };
}

/** Two questions of 0 or 2 points. "Much salt" applies from 4 points. */
export function buildSelfTest(overrides?: Partial<SelfTest>): SelfTest {
  return {
    ...buildCommonFields('selfTest', 'Salt habits'),
    type: 'selftest',
    introduction: buildText('Introduction'),
    questions: ['First', 'Second'].map(ordinal => ({
      text: buildText(`${ordinal} habit`),
      options: [
        { label: buildText('Rarely'), points: 0 },
        { label: buildText('Often'), points: 2 },
      ],
    })),
    results: [
      { minimumScore: 0, title: 'Little salt' },
      { minimumScore: 4, title: 'Much salt' },
    ].map(({ minimumScore, title }) => ({
      minimumScore,
      title: buildText(title),
      text: buildText(`${title} interpretation`),
      nextStep: buildText(`${title} next step`),
      nextItemId: 'lesson',
    })),
    ...overrides,
  };
}

export function buildTip(overrides?: Partial<Tip>): Tip {
  return {
    ...buildCommonFields('tip', 'Use herbs'),
    type: 'tip',
    text: buildText('Herbs add taste.'),
    ...overrides,
  };
}

export function buildContentProgress(
  itemId: string,
  overrides?: Partial<ContentProgress>,
): ContentProgress {
  return {
    id: createProgressId(itemId),
    itemId,
    pageIndex: 0,
    completedAt: null,
    score: null,
    createdAt: '2027-01-10T08:00:00.000Z',
    updatedAt: '2027-01-10T08:00:00.000Z',
    ...overrides,
  };
}
