import type { CrashReporter } from '../../src/services/types';

export class FakeCrashReporter implements CrashReporter {
  readonly errors: unknown[] = [];

  readonly reportError = (error: unknown): void => {
    this.errors.push(error);
  };
}
