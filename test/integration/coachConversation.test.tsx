import { act, renderHook, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import type { ChatMessage } from '../../src/domain/records';
import { requestSync } from '../../src/redux/sync/syncThunks';
import { useChatHistory } from '../../src/screens/coach/useChatHistory';
import { pressReplies } from '../actions/onboarding';
import { createTestStore } from '../createTestStore';
import { renderApp } from '../renderApp';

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

async function renderConversation(chatMessages: ChatMessage[] = []) {
  const app = await renderApp({ records: { chatMessages } });
  await app.user.press(screen.getByRole('button', { name: /Your coach/ }));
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
    const app = await renderConversation();

    await pressReplies(app, 'Why a whole week?');

    expect(screen.getByText(/from hour to hour/)).toBeOnTheScreen();
    expect(screen.getAllByText('What would you like to do?')).toHaveLength(2);
  });

  it('lists the emergency symptoms even without a menu script', async () => {
    const app = await renderConversation();
    app.server.content = { ...app.server.content, scripts: [] };
    await act(() => app.store.dispatch(requestSync()));

    await pressReplies(app, 'I feel unwell');

    expect(screen.getByRole('button', { name: 'Call 112' })).toBeOnTheScreen();
  });

  it('starts a measurement', async () => {
    const app = await renderConversation();

    await pressReplies(app, 'Start a measurement');

    expect(await screen.findByText(/heart height/)).toBeOnTheScreen();
  });
});
