import { returnToForeground, setOnline } from '../../../e2e/support/preview';
import saltHabits from '../../../server/content/items/saltHabits.json';
import lesson from '../../../server/content/items/sittingForATrueReading.json';
import quiz from '../../../server/content/items/techniqueQuiz.json';
import { overrideContent } from '../faults';
import type { PreviewApp } from '../PreviewApp';
import { scene } from '../scene';
import { createPatternSource } from '../textPattern';

function openItem(
  app: PreviewApp,
  item: { title: Record<PreviewApp['language'], string> },
) {
  return app.pressButtons(
    new RegExp(createPatternSource(item.title[app.language])),
  );
}

/** Chooses the first option of each question, and opens the result. */
async function answerQuestions(
  app: PreviewApp,
  questionCount: number,
  captureName: string,
) {
  for (let index = 0; index < questionCount; index++) {
    await app.page.getByRole('radio').first().click();
    if (index === 0) {
      await app.capture(captureName);
    }
    await app.pressButtons(
      index < questionCount - 1
        ? 'learn:questions.next'
        : 'learn:questions.showResult',
    );
  }
}

scene('learn overview and tips', async ({ app }) => {
  await app.start({ account: 'demo' });
  await app.openTab('Learn');
  await app.capture('overview');
  await app.pressButtons('learn:tips.daily');
  await app.capture('tip');
  await app.pressButtons('common:back', 'learn:tips.all');
  await app.capture('all-tips');
});

scene('lesson and quiz', async ({ app }) => {
  await app.start();
  await app.openTab('Learn');
  await app.pressButtons('learn:topics.measuring');
  await app.capture('topic');
  await openItem(app, lesson);
  await app.capture('lesson-first-page');
  for (let pageNumber = 1; pageNumber < lesson.pages.length; pageNumber++) {
    await app.pressButtons('common:next');
    if (pageNumber < lesson.pages.length - 1) {
      await app.capture(`lesson-page-${pageNumber + 1}`);
    }
  }
  await app.capture('lesson-last-page');
  await app.pressButtons('learn:lesson.finish');
  await app.capture('lesson-finished');
  await app.pressButtons('common:done');
  await openItem(app, quiz);
  await answerQuestions(app, quiz.questions.length, 'quiz-answered');
  await app.capture('quiz-result');
});

scene('self-test', async ({ app }) => {
  await app.start();
  await app.openTab('Learn');
  await openItem(app, saltHabits);
  await app.capture('self-test-introduction');
  await app.pressButtons('learn:selfTest.start');
  await answerQuestions(app, saltHabits.questions.length, 'self-test-question');
  await app.capture('self-test-result');
});

scene('learn without content items', async ({ app }) => {
  await overrideContent(app.page, { items: [] });
  await app.start();
  await app.openTab('Learn');
  await app.capture('no-content');
  await setOnline(app.page, false);
  await app.captureWithText('no-content-offline', 'learn:empty.offline');
});

scene('a lesson withdrawn while it is open', async ({ app }) => {
  await app.start();
  await app.openTab('Learn');
  await app.pressButtons('learn:topics.measuring');
  await openItem(app, lesson);
  await overrideContent(app.page, { items: [] });
  await returnToForeground(app.page);
  await app.captureWithText('lesson-missing', 'learn:missing.title');
});
