import { exists, unlink } from 'react-native-fs';

/** Deletes a file, or a directory with its contents. */
export async function deleteIfExists(path: string) {
  if (await exists(path)) {
    await unlink(path);
  }
}
