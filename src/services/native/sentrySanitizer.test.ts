import { sanitizeBreadcrumb, sanitizeEvent } from './sentrySanitizer';

const FRAME = {
  filename: 'app:///index.android.bundle',
  function: 'saveRecord',
  lineno: 1,
  colno: 5120,
};

test.each(['console', 'touch', 'ui.click', 'navigation', 'sentry.event'])(
  'drops a %s breadcrumb',
  category => {
    expect(sanitizeBreadcrumb({ category, message: '142/88' })).toBeNull();
  },
);

test('keeps only the method, status and path of a request', () => {
  const data = {
    method: 'POST',
    status_code: 500,
    url: 'https://api.example.com/sync?token=abc',
    body: '142/88',
  };

  expect(sanitizeBreadcrumb({ category: 'xhr', data })).toEqual({
    category: 'xhr',
    data: {
      method: 'POST',
      status_code: 500,
      url: 'https://api.example.com/sync',
    },
  });
});

test("keeps an exception's type and stack and drops its message", () => {
  const exception = {
    type: 'SyntaxError',
    value: 'Unexpected token in "142/88"',
    stacktrace: { frames: [FRAME] },
  };

  const event = sanitizeEvent({
    type: undefined,
    exception: { values: [exception] },
  });

  expect(event.exception?.values).toEqual([
    { type: 'SyntaxError', stacktrace: { frames: [FRAME] } },
  ]);
});

test('drops a message line that was parsed as a frame', () => {
  const frames = [{ function: '142', filename: '/88' }, FRAME];

  const event = sanitizeEvent({
    type: undefined,
    exception: { values: [{ stacktrace: { frames } }] },
  });

  expect(event.exception?.values?.[0]?.stacktrace?.frames).toEqual([FRAME]);
});

test('drops every field outside the allow-list', () => {
  const event = sanitizeEvent({
    type: undefined,
    release: 'app.ebbwell@1.0.0+1',
    breadcrumbs: [{ category: 'ui.click', message: '142' }],
    contexts: {
      device: { model: 'Pixel 8', name: 'Personal phone' },
      os: { name: 'Android', version: '15' },
      state: { state: { type: 'redux', value: { sys: 142 } } },
    },
    extra: { __serialized__: { insuranceNumber: 'A123456780' } },
    message: 'Dizzy after lunch',
    request: { headers: { Authorization: 'Bearer abc' } },
    tags: { note: 'Dizzy after lunch' },
    user: { email: 'member@example.com' },
  });

  expect(event).toEqual({
    release: 'app.ebbwell@1.0.0+1',
    breadcrumbs: [],
    contexts: {
      device: { model: 'Pixel 8' },
      os: { name: 'Android', version: '15' },
    },
    exception: {},
  });
});
