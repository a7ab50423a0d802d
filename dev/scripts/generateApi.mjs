// Writes server/openapi.json and the app's API types from the server's code.
// With --check it writes nothing, and fails if either file is stale.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import {
  requirePythonPath,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from './python.mjs';

const { values: options } = parseArgs({
  options: { check: { type: 'boolean' } },
});

const openApiDocument = execFileSync(
  requirePythonPath(),
  ['-m', 'app.cli', 'export-openapi'],
  { cwd: SERVER_DIRECTORY, encoding: 'utf8' },
);
const expectedFiles = {
  'server/openapi.json': openApiDocument,
  'src/api/schema.generated.ts':
    COMMENT_HEADER + astToString(await generateTypes(openApiDocument)),
};

for (const [relativePath, expectedText] of Object.entries(expectedFiles)) {
  const filePath = path.join(ROOT_DIRECTORY, relativePath);
  if (!options.check) {
    writeFileSync(filePath, expectedText);
  } else if (readFileSync(filePath, 'utf8') !== expectedText) {
    console.error(`${relativePath} is stale: run \`npm run generate:api\`.`);
    process.exitCode = 1;
  }
}
