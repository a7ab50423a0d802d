import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { ROOT_DIRECTORY } from './paths.mjs';

const { values: options } = parseArgs({
  options: { check: { type: 'boolean' } },
});

/**
 * With --check it writes nothing, and sets exit code 1 if the file is stale.
 * @param {string} relativePath
 * @param {string} expectedText
 * @param {string} scriptName The npm script that regenerates the file.
 */
export function writeGeneratedFile(relativePath, expectedText, scriptName) {
  const filePath = path.join(ROOT_DIRECTORY, relativePath);
  if (!options.check) {
    writeFileSync(filePath, expectedText);
  } else if (readFileSync(filePath, 'utf8') !== expectedText) {
    console.error(`${relativePath} is stale: run \`npm run ${scriptName}\`.`);
    process.exitCode = 1;
  }
}
