import { ApiError } from '../../api/apiError';
import type { PickedPicture } from '../../services/files';

export const FEEDBACK_MAX_LENGTH = 5000;
const PICTURE_MAX_BYTE_COUNT = 5 * 1024 * 1024;

export type PictureErrorCode = 'picture_too_large' | 'unsupported_picture';

const REFUSAL_CODES = [
  'invalid_request',
  'picture_too_large',
  'rate_limited',
  'unsupported_picture',
] as const;

export type RefusalCode = (typeof REFUSAL_CODES)[number];

export function findPictureError(
  picture: PickedPicture,
): PictureErrorCode | null {
  if (!picture.mimeType.startsWith('image/')) {
    return 'unsupported_picture';
  }
  return picture.byteCount > PICTURE_MAX_BYTE_COUNT
    ? 'picture_too_large'
    : null;
}

/** Returns null for a transient failure, which is retried. */
export function findRefusalCode(error: unknown): RefusalCode | null {
  if (!(error instanceof ApiError)) {
    return null;
  }
  // A proxy's body limit answers 413 without the API's error code.
  return error.status === 413
    ? 'picture_too_large'
    : (REFUSAL_CODES.find(code => code === error.code) ?? null);
}
