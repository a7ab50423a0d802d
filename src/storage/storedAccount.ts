import { createNaturalId } from '../domain/recordIds';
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

/**
 * A user whom a restored backup lacks registers again under a new id. The
 * e-mail and the date of birth then identify the existing database.
 */
function getDatabaseIdKey({ email, dateOfBirth }: User): string {
  return `databaseIds/${createNaturalId(email.toLowerCase(), dateOfBirth)}`;
}

/** Returns the id under which `user` first signed in on this phone. */
export async function readDatabaseId(
  database: Database,
  user: User,
): Promise<string> {
  const databaseId = await database.enqueueTask(storage =>
    storage.getItem(getDatabaseIdKey(user)),
  );
  return databaseId ?? user.id;
}

export async function assignDatabaseId(
  database: Database,
  user: User,
): Promise<void> {
  const databaseId = await readDatabaseId(database, user);
  await database.enqueueTask(storage =>
    storage.setItem(getDatabaseIdKey(user), databaseId),
  );
}

export function deleteDatabaseId(
  database: Database,
  user: User,
): Promise<void> {
  return database.enqueueTask(storage =>
    storage.removeItem(getDatabaseIdKey(user)),
  );
}
