import { act, screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../test/actions/controls';
import { buildProfile } from '../../../test/factories/profile';
import {
  buildContentProgress,
  buildLesson,
  buildQuiz,
  buildSelfTest,
  buildText,
  buildTip,
} from '../../../test/factories/contentItem';
import { renderApp, type RenderedApp } from '../../../test/renderApp';
import { TEST_LOGIN, type TestRecords } from '../../../test/TestDevice';
import type { ContentItem } from '../../domain/learnItems';
import { requestSync } from '../../redux/sync/syncThunks';

async function publishItems(app: RenderedApp, items: ContentItem[]) {
  app.server.content = { ...app.server.content, items };
  await act(() => app.store.dispatch(requestSync()));
  await app.advanceTime(1000);
}

async function openLearn(items: ContentItem[], records?: TestRecords) {
  const app = await renderApp({ records });
  await publishItems(app, items);
  await pressControl('tab', 'Learn');
  return app;
}

describe('lesson', () => {
  it('resumes offline after a restart', async () => {
    const app = await openLearn([buildLesson()]);
    await act(() => app.services.network.setOnline(false));
    await pressButton(/Next lesson/);
    await pressButton('Next');
    await app.restart();
    await pressControl('tab', 'Learn');
    await pressButton(/Continue.*Pressure basics/);
    expect(screen.getByRole('heading', { name: 'Second page' })).toBeVisible();
  });

  it('can be finished after it was shortened', async () => {
    await openLearn([buildLesson(), buildQuiz()], {
      contentProgress: [buildContentProgress('lesson', { pageIndex: 4 })],
    });
    await pressButton(/Continue.*Pressure basics/);
    expect(screen.getByRole('link', { name: /Health body/ })).toBeVisible();
    await pressButton('Finish');
    await pressButton('Done');
    expect(screen.getByText('1 of 2 done')).toBeVisible();
  });

  it('opens with a picture of a later release', async () => {
    const page = {
      picture: 'kidney',
      heading: buildText('Kidneys'),
      text: buildText('Text'),
    };
    await openLearn([{ ...buildLesson(), pages: [page] } as ContentItem]);
    await pressButton(/Next lesson/);
    expect(screen.getByRole('heading', { name: 'Kidneys' })).toBeVisible();
  });

  it('says so when it is removed while open', async () => {
    const app = await openLearn([buildLesson()]);
    await pressButton(/Next lesson/);
    await publishItems(app, []);
    expect(screen.getByText('This is not available')).toBeVisible();
  });
});

it('explains each quiz answer and saves the score', async () => {
  const app = await openLearn([buildQuiz()]);
  await pressButton(/^Blood pressure/);
  await pressButton(/Pressure quiz/);
  await pressControl('radio', 'No');
  expect(screen.getByText('Not quite')).toBeVisible();
  expect(screen.getByText('First explanation')).toBeVisible();
  expect(
    screen.getByRole('radio', { name: 'Yes, right answer' }),
  ).toBeDisabled();
  await pressButton('Next question');
  await pressControl('radio', 'Yes');
  await pressButton('See result');
  expect(screen.getByRole('heading', { name: '1 of 2 right' })).toBeVisible();
  await app.advanceTime(1000);
  expect(
    app.server.getRecords(TEST_LOGIN.email, 'contentProgress'),
  ).toMatchObject([{ itemId: 'quiz', score: 1 }]);
});

it('interprets a self-test and opens its next step', async () => {
  await openLearn([buildSelfTest(), buildLesson()]);
  await pressButton(/Salt habits/);
  await pressButton('Start');
  await pressControl('radio', 'Often');
  await pressButton('Next question');
  await pressControl('radio', 'Often');
  await pressButton('See result');
  expect(screen.getByText('Much salt interpretation')).toBeVisible();
  expect(screen.getByText(/It is not a diagnosis/)).toBeVisible();
  await pressButton(/Pressure basics/);
  expect(screen.getByRole('heading', { name: 'First page' })).toBeVisible();
});

it('opens the tip of the day', async () => {
  await openLearn([buildTip()]);
  await pressButton(/Tip of the day/);
  expect(screen.getByText('Herbs add taste.')).toBeVisible();
});

it.each([
  [false, 0],
  [true, 2],
])(
  'with hasType2Diabetes %s suggests %i sugar items',
  async (hasType2Diabetes, expectedCount) => {
    await openLearn(
      [buildLesson({ topic: 'sugar' }), buildTip({ topic: 'sugar' })],
      { profiles: [buildProfile({ hasType2Diabetes })] },
    );
    expect(
      screen.queryAllByRole('button', { name: /Next lesson|Tip of the day/ }),
    ).toHaveLength(expectedCount);
  },
);

it('loads the content from the empty state', async () => {
  const app = await openLearn([]);
  app.server.content = { ...app.server.content, items: [buildLesson()] };
  await pressButton('Try again');
  expect(screen.getByRole('button', { name: /Next lesson/ })).toBeVisible();
});
