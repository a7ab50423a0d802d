import { expect, type Locator, type Page } from '@playwright/test';
import { createInstance, type Namespace, type ParseKeys } from 'i18next';
import { de } from '../../src/localization/de';
import { en } from '../../src/localization/en';
import { createAccount, type Account, type AccountOptions } from './accounts';
import { captureVariants, type CaptureOutput } from './captureVariants';
import { API_PORT } from './environment';
import { findRawTranslations, findUnnamedControls } from './screenChecks';
import { createPatternSource } from './textPattern';

type Resources = typeof en;
type Role = Parameters<Page['getByRole']>[0];
type Values = Record<string, string | number>;

export type TranslationKey = {
  [Name in keyof Resources]: `${Name}:${ParseKeys<Name & Namespace>}`;
}[keyof Resources];

/** A translation key, or a pattern for text that is not in the app's translations. */
export type Label = TranslationKey | RegExp;

export interface StartOptions extends AccountOptions {
  now?: string;
  /** By default granted to onboarded accounts. */
  notificationPermission?: 'granted' | 'denied' | 'undetermined';
}

const DEFAULT_NOW = '2027-01-12T07:30:00+01:00';
const DEMO_NOW = '2027-01-10T20:05:00+01:00';
const START_TIMEOUT_MS = 120_000;
// The duration of an error toast in src/components/toast.tsx.
const ERROR_TOAST_DURATION_MS = 8000;

/** Runs in the page. Stores what the app stores on sign-in. */
async function storeAccount({ token, user }: Account) {
  localStorage.setItem('preview.token', token);
  const request = indexedDB.open('ebbwell-device', 1);
  request.onupgradeneeded = () => request.result.createObjectStore('entries');
  await new Promise(resolve => (request.onsuccess = resolve));
  const transaction = request.result.transaction('entries', 'readwrite');
  const entry = JSON.stringify({ version: 1, user });
  transaction.objectStore('entries').put(entry, 'account');
  await new Promise(resolve => (transaction.oncomplete = resolve));
  request.result.close();
}

export class PreviewApp {
  readonly page: Page;
  readonly language: 'en' | 'de';
  private readonly output: CaptureOutput;
  private readonly i18n = createInstance();
  private readonly pageErrors: string[] = [];

  constructor(page: Page, language: 'en' | 'de', output: CaptureOutput) {
    this.page = page;
    this.language = language;
    this.output = output;
    this.i18n.init({
      resources: { en, de },
      lng: language,
      initAsync: false,
      interpolation: { escapeValue: false },
    });
    page.on('pageerror', error => this.pageErrors.push(String(error.stack)));
  }

  /** Creates an account of its own for the scene, and opens the app with it. */
  async start(options: StartOptions = {}): Promise<Account | undefined> {
    const { page } = this;
    const { account: kind = 'onboarded' } = options;
    const isOnboarded = kind === 'onboarded' || kind === 'demo';
    const {
      now = kind === 'demo' ? DEMO_NOW : DEFAULT_NOW,
      notificationPermission = isOnboarded ? 'granted' : 'undetermined',
    } = options;
    const account =
      kind === 'signedOut' ? undefined : await createAccount(options);

    // Any document of the preview's origin gives access to its storage.
    await page.goto('/status');
    await page.evaluate(
      offsetMs => localStorage.setItem('preview.clockOffsetMs', offsetMs),
      String(Date.parse(now) - Date.now()),
    );
    if (account) {
      await page.evaluate(storeAccount, account);
    }
    await page.goto(`/dev/phone.html?apiPort=${API_PORT}`);
    await page.evaluate(
      permission => window.preview.setNotificationPermission(permission),
      notificationPermission,
    );
    if (isOnboarded) {
      await this.getControl('common:tabs.Coach', 'tab').waitFor({
        timeout: START_TIMEOUT_MS,
      });
    }
    await this.setNow(now);
    return account;
  }

  translate(key: TranslationKey, values?: Values): string {
    return this.i18n.t(key as never, values as never) as unknown as string;
  }

  /** Matches text that starts with the translation. Omitted values match anything. */
  createPattern(label: Label, values?: Values): RegExp {
    if (label instanceof RegExp) {
      return label;
    }
    const source = createPatternSource(this.translate(label, values));
    return new RegExp(`^[^\\p{L}\\p{N}]*${source}`, 'u');
  }

  /** The last match is the topmost: sheets and pushed screens follow in the DOM. */
  getControl(label: Label, role: Role = 'button', values?: Values): Locator {
    const name = this.createPattern(label, values);
    return this.page.getByRole(role, { name }).last();
  }

  getText(label: Label, values?: Values): Locator {
    const pattern = this.createPattern(label, values);
    return this.page.getByText(pattern).filter({ visible: true }).last();
  }

  async pressButtons(...labels: Label[]): Promise<void> {
    for (const label of labels) {
      await this.getControl(label).click();
    }
  }

  async pressDigits(digits: string): Promise<void> {
    await this.pressButtons(
      ...[...digits].map(digit => new RegExp(`^${digit}$`)),
    );
  }

  async openTab(name: keyof Resources['common']['tabs']): Promise<void> {
    await this.getControl(`common:tabs.${name}`, 'tab').click();
  }

  async fillField(label: Label, text: string): Promise<void> {
    await this.getControl(label, 'textbox').fill(text);
  }

  async setNow(now: string): Promise<void> {
    await this.page.evaluate(value => window.preview.setNow(value), now);
  }

  /** Keeps later error toasts open, since capturing all variants can outlast them. */
  async disableToastTimeout(): Promise<void> {
    await this.page.evaluate(toastDurationMs => {
      const startTimer = window.setTimeout.bind(window);
      Object.assign(window, {
        setTimeout: (...args: Parameters<typeof startTimer>) =>
          args[1] === toastDurationMs ? 0 : startTimer(...args),
      });
    }, ERROR_TOAST_DURATION_MS);
  }

  /** Waits until the text `label` is visible, then captures the screen. */
  async captureWithText(name: string, label: Label): Promise<void> {
    await this.getText(label).waitFor();
    await this.capture(name);
  }

  /** Checks the current screen, and saves it in every selected variant. */
  async capture(name: string): Promise<void> {
    const { page } = this;
    await captureVariants(page, this.output, name);
    expect
      .soft(
        {
          pageErrors: this.pageErrors.splice(0),
          rawTranslations: await findRawTranslations(page),
          unnamedControls: await findUnnamedControls(page),
        },
        `capture "${name}"`,
      )
      .toEqual({ pageErrors: [], rawTranslations: [], unnamedControls: [] });
  }
}
