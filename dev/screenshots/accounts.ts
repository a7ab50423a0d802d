import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Profile, Schemas } from '../../src/domain/records';
import { buildProfile } from '../../test/factories/profile';
import { API_PORT, DATABASE_URL, SERVER_DIRECTORY } from './environment';

export type Records = Schemas['SyncChanges'];

export interface Member {
  insuranceNumber: string;
  dateOfBirth: string;
}

export interface Account {
  email: string;
  password: string;
  token: string;
  user: unknown;
}

export interface AccountOptions {
  /** `new` is signed in before onboarding; `demo` has three months of history. */
  account?: 'signedOut' | 'new' | 'onboarded' | 'demo';
  profile?: Partial<Profile>;
  records?: Records;
}

export const DEMO_HISTORY_END = '2027-01-10T16:40:00+01:00';

const MEMBER_COUNT = 500;
const SYNC_BATCH_SIZE = 500;

let fixtures: { members: Member[]; demoHistory: Records } | undefined;

/** Runs once for each worker, since starting Python takes seconds. */
function loadFixtures(): NonNullable<typeof fixtures> {
  fixtures ??= JSON.parse(
    execFileSync(
      path.join(SERVER_DIRECTORY, '.venv/bin/python'),
      ['-', String(MEMBER_COUNT), DEMO_HISTORY_END],
      {
        cwd: SERVER_DIRECTORY,
        env: { ...process.env, DATABASE_URL },
        input: readFileSync(path.join(__dirname, 'print_fixtures.py')),
        encoding: 'utf8',
        maxBuffer: Infinity,
      },
    ),
  ) as NonNullable<typeof fixtures>;
  return fixtures;
}

async function postJson(route: string, body: object, token?: string) {
  const response = await fetch(`http://127.0.0.1:${API_PORT}${route}`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      // The server may close an idle connection just as fetch reuses it.
      connection: 'close',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    const details = await response.text();
    throw new Error(`POST ${route} returned ${response.status}: ${details}`);
  }
  return response.json();
}

export async function uploadRecords(
  { token }: Account,
  records: Records,
): Promise<void> {
  for (const [collection, list] of Object.entries(records)) {
    for (let start = 0; start < list.length; start += SYNC_BATCH_SIZE) {
      const batch = list.slice(start, start + SYNC_BATCH_SIZE);
      const changes = { [collection]: batch };
      await postJson('/sync', { cursor: null, changes, deletions: [] }, token);
    }
  }
}

/** Deletes a record as another phone would. The app learns of it through its WebSocket. */
export async function uploadDeletion(
  { token }: Account,
  collection: Schemas['Deletion']['collection'],
  { id, updatedAt }: { id: string; updatedAt: string },
): Promise<void> {
  const deletedAt = new Date(Date.parse(updatedAt) + 1).toISOString();
  const deletions = [{ collection, id, updatedAt: deletedAt }];
  await postJson('/sync', { cursor: null, changes: {}, deletions }, token);
}

/** Returns a member of the insurer who has no account yet. */
export function claimMember(): Member {
  const member = loadFixtures().members.pop();
  if (!member) {
    throw new Error(
      `All ${MEMBER_COUNT} members are used: raise MEMBER_COUNT.`,
    );
  }
  return member;
}

export async function createAccount({
  account: kind = 'onboarded',
  profile,
  records = {},
}: AccountOptions = {}): Promise<Account> {
  const login = {
    email: `member-${randomUUID().slice(0, 8)}@example.org`,
    password: 'calm morning tide',
  };
  const { token, user } = await postJson('/auth/register', {
    ...claimMember(),
    ...login,
    consentVersion: 'development',
  });
  const account = { ...login, token, user };
  if (kind === 'demo') {
    const { demoHistory } = loadFixtures();
    const profiles = demoHistory.profiles?.map(demoProfile => ({
      ...demoProfile,
      ...profile,
    }));
    await uploadRecords(account, { ...demoHistory, profiles });
  } else if (kind === 'onboarded') {
    await uploadRecords(account, { profiles: [buildProfile(profile)] });
  }
  await uploadRecords(account, records);
  return account;
}
