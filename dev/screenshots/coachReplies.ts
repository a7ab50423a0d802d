import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Locator } from '@playwright/test';
import { SERVER_DIRECTORY } from './environment';
import type { PreviewApp } from './PreviewApp';
import { createPatternSource } from './textPattern';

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

/** Returns a reply of the shipped coach scripts, named by its English label. */
export function findReply(
  { page, language }: PreviewApp,
  englishLabel: string,
): Locator {
  const sources = REPLY_LABELS.filter(({ en }) => en === englishLabel).map(
    label => createPatternSource(label[language]),
  );
  if (sources.length === 0) {
    throw new Error(`No coach script has the reply "${englishLabel}".`);
  }
  // A description can follow the label.
  const name = new RegExp(
    `^\\P{L}*(${sources.join('|')})(?![\\p{L}\u00AD])`,
    'u',
  );
  return page.getByRole('button', { name }).last();
}

export async function pressReplies(
  app: PreviewApp,
  ...englishLabels: string[]
): Promise<void> {
  for (const englishLabel of englishLabels) {
    await findReply(app, englishLabel).click();
  }
}
