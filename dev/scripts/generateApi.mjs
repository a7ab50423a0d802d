// Writes server/openapi.json and the app's API types from the server's code.
// With --check it writes nothing, and fails if either file is stale.
import { execFileSync } from 'node:child_process';
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { writeGeneratedFile } from './generatedFiles.mjs';
import { requirePythonPath, SERVER_DIRECTORY } from './paths.mjs';

const openApiDocument = execFileSync(
  requirePythonPath(),
  ['-m', 'app.cli', 'export-openapi'],
  { cwd: SERVER_DIRECTORY, encoding: 'utf8' },
);
const types =
  COMMENT_HEADER + astToString(await generateTypes(openApiDocument));

writeGeneratedFile('server/openapi.json', openApiDocument, 'generate:api');
writeGeneratedFile('src/api/schema.generated.ts', types, 'generate:api');
