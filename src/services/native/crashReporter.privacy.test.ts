/**
 * Resolves Sentry's CommonJS build.
 *
 * @jest-environment node
 */
import {
  BrowserClient,
  Scope,
  addBreadcrumb,
  defaultStackParser,
  linkedErrorsIntegration,
  setCurrentClient,
} from '@sentry/browser';
import { init } from '@sentry/react-native';
import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

const BUNDLE_FRAME = '    at saveRecord (app:///index.android.bundle:1:5120)';

/** Runs the options passed to `init` in the client and stack parser that the React Native SDK builds on. */
function createClient() {
  createCrashReporter('https://key@sentry.example.com/1');
  const sentEnvelopes: string[] = [];
  const client = new BrowserClient({
    ...jest.mocked(init).mock.lastCall?.[0],
    integrations: [linkedErrorsIntegration()],
    stackParser: defaultStackParser,
    transport: () => ({
      flush: async () => true,
      send: async envelope => {
        sentEnvelopes.push(JSON.stringify(envelope));
        return {};
      },
    }),
  });
  setCurrentClient(client);
  client.init();
  const scope = new Scope();
  scope.setClient(client);
  return { client, scope, sentEnvelopes };
}

function buildError(value: string) {
  // The last two lines of the message parse as stack frames with a position.
  const message = `Invalid ${value}\n${value} /day 07:30:15\nat ${value} 07:30:15`;
  return Object.assign(new Error(message, { cause: new Error(value) }), {
    stack: `Error: ${message}\n${BUNDLE_FRAME}`,
    config: { data: value, headers: { Authorization: value } },
  });
}

beforeEach(() => jest.useRealTimers());

test.each([
  ['reading', '142/88'],
  ['note', 'Dizzy after lunch'],
  ['medication', 'Ramipril'],
  ['e-mail address', 'member@example.com'],
  ['token', 'eyJhbGciOiJIUzI1NiJ9'],
  ['insurance number', 'A123456780'],
])('sends no %s', async (_name, value) => {
  const { client, scope, sentEnvelopes } = createClient();
  scope.setUser({ email: value }).setTag('tag', value).setExtra('extra', value);
  scope.setContext('state', { value });
  // Native breadcrumbs bypass beforeBreadcrumb, as this one does.
  scope.addBreadcrumb({ category: 'ui.click', message: value });
  addBreadcrumb({ category: 'console', message: value });
  addBreadcrumb({
    category: 'xhr',
    data: { body: value, url: `https://api.example.com/sync?q=${value}` },
  });

  scope.captureException(buildError(value));
  scope.captureException({ [value]: value });
  scope.captureException(value);
  scope.captureMessage(value);
  await client.flush();

  expect(sentEnvelopes).toHaveLength(4);
  expect(sentEnvelopes[0]).toContain('saveRecord');
  expect(sentEnvelopes[0]).toContain('https://api.example.com/sync');
  expect(sentEnvelopes.join()).not.toContain(value);
});
