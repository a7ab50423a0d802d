import type { Schemas } from '../domain/records';
import type { Database } from './Database';
import { FORMAT_VERSION } from './storedFormat';

export type User = Schemas['UserResponse'];

const ACCOUNT_KEY = 'account';

/** An unreadable value counts as signed out: signing in finds the user's records again. */
export async function readStoredUser(database: Database): Promise<User | null> {
  const text = await database.enqueueTask(storage =>
    storage.getItem(ACCOUNT_KEY),
  );
  try {
    return text === null ? null : (JSON.parse(text).user ?? null);
  } catch {
    return null;
  }
}

export function writeStoredUser(
  database: Database,
  user: User | null,
): Promise<void> {
  return database.enqueueTask(storage =>
    storage.setItem(
      ACCOUNT_KEY,
      JSON.stringify({ version: FORMAT_VERSION, user }),
    ),
  );
}
