import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

/** Returns the server's interpreter, or exits if server/.venv is missing. */
export function requirePythonPath() {
  const pythonPath = path.join(SERVER_DIRECTORY, '.venv/bin/python');
  if (!existsSync(pythonPath)) {
    console.error(
      'server/.venv is missing: run `python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt`.',
    );
    process.exit(1);
  }
  return pythonPath;
}
