import { buildPicture } from '../../../test/fakes/FakeFileService';
import { findPictureError } from './feedbackRules';

it.each([
  [{ byteCount: 5_242_880 }, null],
  [{ byteCount: 5_242_881 }, 'picture_too_large'],
  [{ mimeType: 'application/pdf' }, 'unsupported_picture'],
])('classifies a picture with %j as %s', (overrides, expectedError) => {
  expect(findPictureError(buildPicture(overrides))).toBe(expectedError);
});
