import axios, { type AxiosInstance } from 'axios';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Schemas } from '../../src/domain/records';

const SERVER_DIRECTORY = join(__dirname, '../../server');

/** Mirrors `Fault` in server/dev/stand_in/faults.py. */
export interface Fault {
  path: string;
  phase?: 'beforeApplying' | 'afterApplying';
  delaySeconds?: number;
  statusCode?: 401 | 500 | 502 | 503 | 504;
}

/** The in-memory stand-in API, in a child process on a free loopback port. */
export class StandInServer {
  private readonly http: AxiosInstance;
  private accountCount = 0;

  private constructor(
    private readonly child: ChildProcess,
    readonly baseUrl: string,
  ) {
    this.http = axios.create({ baseURL: baseUrl, proxy: false });
  }

  static async start(): Promise<StandInServer> {
    const child = spawn(
      join(SERVER_DIRECTORY, '.venv/bin/python'),
      ['-m', 'dev.stand_in'],
      { cwd: SERVER_DIRECTORY, stdio: ['ignore', 'pipe', 'inherit'] },
    );
    const baseUrl = await new Promise<string>((resolve, reject) => {
      createInterface(child.stdout).once('line', resolve);
      child.once('error', reject);
      child.once('exit', exitCode =>
        reject(new Error(`dev.stand_in exited with code ${exitCode}`)),
      );
    });
    return new StandInServer(child, baseUrl);
  }

  async stop(): Promise<void> {
    // SIGTERM would wait for delayed responses.
    if (this.child.kill('SIGKILL')) {
      await once(this.child, 'exit');
    }
  }

  async createAccount(): Promise<Schemas['LoginRequest']> {
    this.accountCount += 1;
    const member = {
      insuranceNumber: `A${String(this.accountCount).padStart(9, '0')}`,
      dateOfBirth: '1958-03-14',
    };
    const login = {
      email: `member${this.accountCount}@example.org`,
      password: 'correct-horse-battery',
    };
    await this.http.post('/control/members', member);
    await this.http.post('/auth/register', {
      ...member,
      ...login,
      consentVersion: '1',
    });
    return login;
  }

  async setFault(fault: Fault): Promise<void> {
    await this.http.post('/control/faults', fault);
  }

  async clearFaults(): Promise<void> {
    await this.http.delete('/control/faults');
  }

  /** Returns the first page of the account's records, as a new phone would pull it. */
  async pullRecords(
    login: Schemas['LoginRequest'],
  ): Promise<Schemas['SyncChanges']> {
    const { data: signIn } = await this.http.post<Schemas['AuthResponse']>(
      '/auth/login',
      login,
    );
    const { data: page } = await this.http.post<Schemas['SyncResponse']>(
      '/sync',
      { cursor: null, changes: {}, deletions: [] },
      { headers: { Authorization: `Bearer ${signIn.token}` } },
    );
    return page.changes;
  }
}
