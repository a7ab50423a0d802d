import type { Page } from '@playwright/test';
import { buildSession } from '../../test/factories/measurementSession';
import type { PreviewApp } from './PreviewApp';

/** Makes every write to the phone's storage fail until the next reload. */
export async function failStorageWrites(page: Page): Promise<void> {
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new Error('Simulated write failure.');
    };
  });
}

/** Restarts the app with the stored value of `key` corrupt, or its read pending forever. */
export async function restartWithReadFault(
  page: Page,
  key: string,
  fault: 'corrupt' | 'pending',
): Promise<void> {
  await page.addInitScript(
    options => {
      const { get } = IDBObjectStore.prototype;
      // AsyncStorage awaits the result, so it need not be an IDBRequest.
      const result = options.fault === 'corrupt' ? '{' : new Promise(() => {});
      IDBObjectStore.prototype.get = function (query) {
        return query === options.key
          ? (result as never)
          : get.call(this, query);
      };
    },
    { key, fault },
  );
  await page.reload();
}

/** Starts the app with an old month that never finishes loading. */
export async function startWithPendingHistory(app: PreviewApp): Promise<void> {
  await app.start({
    records: { measurementSessions: [buildSession({ date: '2026-06-01' })] },
  });
  await restartWithReadFault(
    app.page,
    'records/measurementSessions/2026-06',
    'pending',
  );
}

/** The preview shares a file by downloading its object URL. */
export async function failSharing(page: Page): Promise<void> {
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('Simulated sharing failure.');
    };
  });
}

/** Holds requests to `url`. The returned function aborts them and all later ones. */
export async function holdRequests(
  page: Page,
  url: string,
): Promise<() => void> {
  const { promise, resolve } = Promise.withResolvers<void>();
  await page.route(url, async route => {
    await promise;
    await route.abort();
  });
  return resolve;
}

/** Replaces fields of the server's content in every later response. */
export async function overrideContent(
  page: Page,
  overrides: { items?: unknown[]; scripts?: unknown[] },
): Promise<void> {
  await page.route('**/content', async route => {
    // A conditional request would return 304 without a body.
    const headers = { ...route.request().headers(), 'if-none-match': '' };
    const response = await route.fetch({ headers });
    const json = { ...(await response.json()), ...overrides };
    await route.fulfill({ response, json });
  });
}

/** Invalidates each uploaded blood sugar value, so that the server rejects its record. */
export async function invalidateGlucoseUploads(page: Page): Promise<void> {
  await page.route('**/sync', route =>
    route.continue({
      postData: route
        .request()
        .postData()
        ?.replace(/"valueMmol":/g, '$&-'),
    }),
  );
}
