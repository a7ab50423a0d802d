import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Schemas } from '../../src/domain/records';

const CONTENT_DIRECTORY = path.join(__dirname, '../../server/content');

function readJsonFiles(directoryName: string) {
  const directory = path.join(CONTENT_DIRECTORY, directoryName);
  return readdirSync(directory).map(fileName =>
    JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
  );
}

export function readShippedContent(): Schemas['ContentResponse'] {
  return {
    scripts: readJsonFiles('scripts'),
    items: readJsonFiles('items'),
    rules: readJsonFiles('rules'),
  };
}
