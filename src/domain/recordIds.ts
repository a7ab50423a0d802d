import { v4 as createRandomUuid, v5 as createNameBasedUuid } from 'uuid';

// Part of the stored format: another namespace would change every natural id.
const NATURAL_KEY_NAMESPACE = '6f1c9d0e-5b7a-4c52-9a44-1e0b3d7f8a21';

export function createRandomId(): string {
  return createRandomUuid();
}

/** Returns the same id on every phone for the same `keyParts`. */
export function createNaturalId(...keyParts: string[]): string {
  return createNameBasedUuid(keyParts.join('/'), NATURAL_KEY_NAMESPACE);
}

export const PROFILE_ID = createNaturalId('profile');
