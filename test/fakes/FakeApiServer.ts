import { createHash } from 'node:crypto';
import {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import { createRandomId } from '../../src/domain/recordIds';
import type {
  CollectionName,
  RecordOf,
  Schemas,
} from '../../src/domain/records';
import { FakeSyncLog, listRequestChanges } from './FakeSyncLog';
import { readShippedContent } from './shippedContent';

interface Member {
  insuranceNumber: string;
  dateOfBirth: string;
}

interface Account {
  user: Schemas['UserResponse'];
  password: string;
  insuranceNumber?: string;
  resetCode?: string;
  isDeleted: boolean;
  log: FakeSyncLog;
  /** The received multipart bodies by feedback id. */
  feedback: Map<string, Record<string, unknown>>;
}

interface Reply {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

interface Failure {
  status: number;
  code: string;
  retryAfterSeconds?: number;
}

function buildErrorReply(status: number, code: string, details = {}): Reply {
  return { status, data: { code, message: code, ...details } };
}

function buildFailureReply({
  status,
  code,
  retryAfterSeconds,
}: Failure): Reply {
  return {
    ...buildErrorReply(status, code),
    headers: retryAfterSeconds
      ? { 'retry-after': String(retryAfterSeconds) }
      : {},
  };
}

/** The API's routes in memory, reached through an axios adapter. */
export class FakeApiServer {
  /** A longer JSON body is refused with 413. */
  maxBodyLength = Infinity;
  /** Every request gets this error while it is set. */
  failure: Failure | null = null;
  /** `POST /feedback` gets this error while it is set. */
  feedbackFailure: Failure | null = null;
  /** `POST /feedback` is answered after this delay. */
  feedbackDelayMs = 0;
  /** Sync refuses the records with these ids. */
  readonly invalidRecordIds = new Set<string>();
  readonly requestedUrls: string[] = [];
  private readonly members: Member[] = [];
  private readonly accounts = new Map<string, Account>();
  private readonly accountsByToken = new Map<string, Account>();

  constructor(public content = readShippedContent()) {}

  readonly adapter: AxiosAdapter = async config => {
    if (config.url === '/feedback' && this.feedbackDelayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, this.feedbackDelayMs));
    }
    const { status, data = null, headers = {} } = this.handleRequest(config);
    const response = {
      status,
      statusText: '',
      data: JSON.stringify(data),
      headers,
      config,
    };
    if (!config.validateStatus?.(status)) {
      throw new AxiosError('Refused', undefined, config, null, response);
    }
    return response;
  };

  get accountCount(): number {
    return this.accounts.size;
  }

  addMember(member: Member): void {
    this.members.push(member);
  }

  addAccount({
    email,
    password,
    dateOfBirth = '1958-03-14',
    insuranceNumber,
  }: Schemas['LoginRequest'] & Partial<Member>): Account {
    const account = {
      user: { id: createRandomId(), email, dateOfBirth },
      password,
      insuranceNumber,
      isDeleted: false,
      log: new FakeSyncLog(),
      feedback: new Map(),
    };
    this.accounts.set(email, account);
    return account;
  }

  getAccount(email: string): Account {
    const account = this.accounts.get(email);
    if (!account) {
      throw new Error(`No account has the email ${email}.`);
    }
    return account;
  }

  deleteAccount(email: string): void {
    this.getAccount(email).isDeleted = true;
    this.accounts.delete(email);
  }

  /** Like restoring a backup from before the registration. */
  dropAccount(email: string): void {
    this.accounts.delete(email);
    this.revokeAllTokens();
  }

  revokeAllTokens(): void {
    this.accountsByToken.clear();
  }

  putRecords<Name extends CollectionName>(
    email: string,
    collection: Name,
    records: RecordOf<Name>[],
  ): void {
    const { log } = this.getAccount(email);
    for (const record of records) {
      const { id, updatedAt } = record;
      log.putChange({ collection, id, updatedAt, record });
    }
  }

  getRecords<Name extends CollectionName>(email: string, collection: Name) {
    const { log } = this.getAccount(email);
    return log.listRecords(collection) as RecordOf<Name>[];
  }

  private handleRequest(config: InternalAxiosRequestConfig): Reply {
    this.requestedUrls.push(config.url ?? '');
    if (this.failure) {
      return buildFailureReply(this.failure);
    }
    if (config.data?.length > this.maxBodyLength) {
      return buildErrorReply(413, 'body_too_large');
    }
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : {};
    const account = this.accounts.get(body.email);
    switch (config.url) {
      case '/auth/register':
        return this.registerAccount(body);
      case '/auth/login':
        return account && account.password === body.password
          ? this.issueToken(account)
          : buildErrorReply(401, 'invalid_credentials');
      case '/auth/reset':
        if (account) {
          account.resetCode = '123456';
        }
        return { status: 204 };
      case '/auth/reset/confirm':
        if (!account || account.resetCode !== body.code) {
          return buildErrorReply(422, 'invalid_code');
        }
        account.password = body.password;
        return this.issueToken(account);
      default:
        return this.handleAuthorizedRequest(config, body);
    }
  }

  private handleAuthorizedRequest(
    { url, headers, data }: InternalAxiosRequestConfig,
    body: Schemas['SyncRequest'] & { password?: string },
  ): Reply {
    const token = String(headers.Authorization).replace('Bearer ', '');
    const account = this.accountsByToken.get(token);
    if (!account) {
      return buildErrorReply(401, 'invalid_token');
    }
    if (account.isDeleted) {
      return buildErrorReply(410, 'account_deleted');
    }
    switch (url) {
      case '/auth/refresh':
        return this.issueToken(account);
      case '/auth/logout':
        this.accountsByToken.delete(token);
        return { status: 204 };
      case '/account':
        if (body.password !== account.password) {
          return buildErrorReply(403, 'wrong_password');
        }
        this.deleteAccount(account.user.email);
        return { status: 204 };
      case '/feedback':
        return this.storeFeedback(account, data);
      case '/content':
        return this.serveContent(headers['If-None-Match']);
      case '/sync':
        return this.exchangeChanges(account, body);
      default:
        return buildErrorReply(404, 'not_found');
    }
  }

  private registerAccount(request: Schemas['RegisterRequest']): Reply {
    const { insuranceNumber, dateOfBirth, email } = request;
    const isMember = this.members.some(
      member =>
        member.insuranceNumber === insuranceNumber &&
        member.dateOfBirth === dateOfBirth,
    );
    const accounts = [...this.accounts.values()];
    if (!isMember) {
      return buildErrorReply(422, 'identity_mismatch');
    }
    if (accounts.some(account => account.insuranceNumber === insuranceNumber)) {
      return buildErrorReply(409, 'already_registered');
    }
    return this.accounts.has(email)
      ? buildErrorReply(409, 'email_taken')
      : this.issueToken(this.addAccount(request));
  }

  private storeFeedback(
    account: Account,
    parts: Iterable<[string, unknown]>,
  ): Reply {
    if (this.feedbackFailure) {
      return buildFailureReply(this.feedbackFailure);
    }
    const fields = Object.fromEntries(parts);
    account.feedback.set(String(fields.id), fields);
    return { status: 204 };
  }

  private issueToken(account: Account): Reply {
    const token = createRandomId();
    this.accountsByToken.set(token, account);
    return { status: 200, data: { token, user: account.user } };
  }

  private serveContent(knownEtag: unknown): Reply {
    const etag = createHash('sha1')
      .update(JSON.stringify(this.content))
      .digest('hex');
    return knownEtag === etag
      ? { status: 304 }
      : { status: 200, data: this.content, headers: { etag } };
  }

  private exchangeChanges(
    account: Account,
    request: Schemas['SyncRequest'],
  ): Reply {
    if (account.log.isCursorExpired(request.cursor)) {
      return buildErrorReply(409, 'cursor_expired');
    }
    const records = listRequestChanges(request)
      .filter(({ id }) => this.invalidRecordIds.has(id))
      .map(({ collection, id }) => ({ collection, id }));
    return records.length > 0
      ? buildErrorReply(422, 'invalid_records', { records })
      : { status: 200, data: account.log.exchangeChanges(request) };
  }
}
