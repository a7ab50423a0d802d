import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

/**
 * Returns each page's text, with whitespace collapsed to single spaces. PDF.js
 * is an ES module that Jest cannot load, so it runs in a child process.
 */
export function readPdfPages(bytes: Uint8Array): string[] {
  const output = execFileSync(
    process.execPath,
    [join(__dirname, 'extractPdfText.mjs')],
    {
      input: bytes,
      encoding: 'utf8',
    },
  );
  return (JSON.parse(output) as string[]).map(text =>
    text.replace(/\s+/g, ' '),
  );
}
