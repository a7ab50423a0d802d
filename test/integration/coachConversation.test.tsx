import { act, renderHook, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import type { ChatMessage } from '../../src/domain/records';
import { requestSync } from '../../src/redux/sync/syncThunks';
import { useChatHistory } from '../../src/screens/coach/useChatHistory';
import { pressButton, pressButtons } from '../actions/controls';
import { createTestStore } from '../createTestStore';
import { buildSession } from '../factories/measurementSession';
import { buildGoal, buildGoalProgress } from '../factories/goal';
import { renderApp } from '../renderApp';
import type { TestRecords } from '../TestDevice';

function buildMessage(text: string, createdAt: string): ChatMessage {
  return {
    id: createdAt,
    createdAt,
    updatedAt: createdAt,
    sender: 'coach',
    text,
    flowId: 'menu',
    card: null,
  };
}

async function renderConversation(
  chatMessages: ChatMessage[] = [],
  records?: TestRecords,
) {
  const app = await renderApp({ records: { chatMessages, ...records } });
  await pressButton(/Your coach/);
  return app;
}

describe('useChatHistory', () => {
  it('loads older messages a page at a time', async () => {
    const chatMessages = Array.from({ length: 120 }, (_, index) =>
      buildMessage(
        `Message ${index}`,
        new Date(Date.UTC(2027, 0, 5, index)).toISOString(),
      ),
    );
    const { store } = await createTestStore({ records: { chatMessages } });
    const { result } = await renderHook(useChatHistory, {
      wrapper: ({ children }: PropsWithChildren) => (
        <Provider store={store}>{children}</Provider>
      ),
    });
    expect(result.current.items[0]?.message.text).toBe('Message 70');

    await act(() => result.current.loadOlderMessages());

    expect(result.current.items[0]?.message.text).toBe('Message 20');
  });
});

describe('coach conversation', () => {
  it('labels each day in the local time zone', async () => {
    await renderConversation([
      buildMessage('Before midnight', '2027-01-10T22:30:00.000Z'),
      buildMessage('After midnight', '2027-01-10T23:30:00.000Z'),
    ]);

    for (const name of ['Sunday, 10 January', 'Yesterday', 'Today']) {
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    }
  });

  it('shows the text of a message with an unknown card', async () => {
    await renderConversation([
      {
        ...buildMessage('Your review', '2027-01-11T10:00:00.000Z'),
        card: { kind: 'weather', reference: '' },
      },
    ]);

    expect(screen.getByText('Your review')).toBeOnTheScreen();
  });

  it('keeps an answered topic and offers the menu again', async () => {
    await renderConversation();

    await pressButtons('Learn', 'Why a whole week?');

    expect(screen.getByText(/from hour to hour/)).toBeOnTheScreen();
    expect(screen.getAllByText('What would you like to do?')).toHaveLength(2);
  });

  it('lists the emergency symptoms even without a menu script', async () => {
    const app = await renderConversation();
    app.server.content = { ...app.server.content, scripts: [] };
    await act(() => app.store.dispatch(requestSync()));

    await pressButtons('I feel unwell');

    expect(screen.getByRole('button', { name: 'Call 112' })).toBeOnTheScreen();
  });

  it('answers "How am I doing?" with the average of the last 7 days', async () => {
    const measurementSessions = [
      { date: '2027-01-05', sys: 170 },
      { date: '2027-01-06', sys: 140 },
      { date: '2027-01-11', sys: 144 },
    ].map(({ date, sys }) =>
      buildSession({ date, slot: 'morning', readings: [{ sys, dia: 88 }] }),
    );
    await renderConversation([], { measurementSessions });

    await pressButtons('How am I doing?');

    expect(
      screen.getByText(/142\/88 mmHg, from 2 measurements/),
    ).toBeOnTheScreen();
    expect(screen.getByText(/That is elevated/)).toBeOnTheScreen();
  });

  it('runs the sleep check-in from the menu and returns to it', async () => {
    await renderConversation();

    await pressButtons(
      'Sleep',
      'Record last night',
      '23:00',
      '07:00',
      'Yes',
      '30',
      '1',
      '30',
      'Well',
    );

    expect(await screen.findByText('88%')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'How am I doing?' }),
    ).toBeOnTheScreen();
  });

  it('opens with the goal review and shows the result of the week', async () => {
    const goal = buildGoal('activeMinutes');
    await renderConversation([], {
      goals: [goal],
      goalProgress: [buildGoalProgress(goal, '2027-01-06', 90)],
    });

    expect(screen.getByText('90 of 150 minutes')).toBeOnTheScreen();
  });

  it('offers the menu after "Not now"', async () => {
    await renderConversation([], { goals: [buildGoal('walk')] });

    await pressButtons('Not now');

    expect(
      await screen.findByText('What would you like to do?'),
    ).toBeOnTheScreen();
  });

  it('starts a measurement', async () => {
    await renderConversation();

    await pressButtons('Start a measurement');

    expect(await screen.findByText(/heart height/)).toBeOnTheScreen();
  });
});
