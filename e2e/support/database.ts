import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { getDatabaseUrl } from './environment';

const PYTHON_PATH = path.join(__dirname, '../../server/.venv/bin/python');
const PROGRAM = `
import sys, psycopg
with psycopg.connect(sys.argv[1]) as connection:
    connection.execute(sys.argv[2])
`;

/** Uses the server's driver, so the tests need no PostgreSQL client of their own. */
export function executeSql(statement: string): void {
  execFileSync(PYTHON_PATH, ['-c', PROGRAM, getDatabaseUrl(), statement]);
}
