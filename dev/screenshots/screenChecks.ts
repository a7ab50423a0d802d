import type { Page } from '@playwright/test';
import { en } from '../../src/localization/en';

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'radio',
  'slider',
  'spinbutton',
  'switch',
  'tab',
  'textbox',
] as const;

function listKeys(resources: object): string[] {
  return Object.entries(resources).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [key.replace(/_(one|other)$/, '')]
      : listKeys(value).map(childKey => `${key}.${childKey}`),
  );
}

// A key that is a plain word, such as "save", can't be told from text.
const KEY_SHAPE_PATTERN = /[a-z][.A-Z]\w/;
const KEYS = new Set(Object.values(en).flatMap(listKeys));
const KEY_PREFIXES = new Set([...KEYS].map(key => key.split('.')[0]));

/** i18next renders a missing key as itself, and a missing value as `{{name}}`. */
function isRawTranslation(word: string): boolean {
  const isKeyPath = /\w\.\w/.test(word) && KEY_PREFIXES.has(word.split('.')[0]);
  return (
    word.includes('{{') ||
    isKeyPath ||
    (KEY_SHAPE_PATTERN.test(word) && KEYS.has(word))
  );
}

export async function findRawTranslations(page: Page): Promise<string[]> {
  const text = await page.evaluate(() =>
    [
      document.body.innerText,
      ...[...document.querySelectorAll('[aria-label]')].map(element =>
        element.getAttribute('aria-label'),
      ),
    ].join(' '),
  );
  return text.split(/\s+/).filter(isRawTranslation);
}

/** Returns the markup of controls whose name is empty or only an icon glyph. */
export function findUnnamedControls(page: Page): Promise<string[]> {
  return CONTROL_ROLES.map(role =>
    page.getByRole(role, { name: /^[^\p{L}\p{N}]*$/u }),
  )
    .reduce((union, locator) => union.or(locator))
    .evaluateAll(elements =>
      elements.map(element => element.outerHTML.slice(0, 300)),
    );
}
