import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { SERVER_DIRECTORY } from './environment';
import type { PreviewApp } from './PreviewApp';

const SCRIPT_DIRECTORY = path.join(SERVER_DIRECTORY, 'content/scripts');

const REPLY_LABELS: { en: string; de: string }[] = [];
for (const fileName of readdirSync(SCRIPT_DIRECTORY)) {
  const json = readFileSync(path.join(SCRIPT_DIRECTORY, fileName), 'utf8');
  JSON.parse(json, (key, value) => {
    if (key === 'label' && value) {
      REPLY_LABELS.push(value);
    }
    return value;
  });
}

/** Presses replies of the shipped coach scripts, named by their English labels. */
export async function pressReplies(
  { page, language }: PreviewApp,
  ...englishLabels: string[]
): Promise<void> {
  for (const englishLabel of englishLabels) {
    const locators = REPLY_LABELS.filter(({ en }) => en === englishLabel).map(
      label => page.getByRole('button', { name: label[language], exact: true }),
    );
    if (locators.length === 0) {
      throw new Error(`No coach script has the reply "${englishLabel}".`);
    }
    await locators.reduce((union, locator) => union.or(locator)).click();
  }
}
