import { fromByteArray } from 'base64-js';
import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readDir,
  writeFile,
} from 'react-native-fs';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';
import type { SharedFile } from '../../files';
import { deleteIfExists } from './deleteIfExists';

// Must match android/app/src/main/res/xml/share_download_paths.xml.
const SHARED_DIRECTORY = `${CachesDirectoryPath}/shared`;
// Android resolves `Share.open` when the user chooses an app, which reads the file later.
const RETENTION_MS = 24 * 60 * 60 * 1000;

/** Writes `file` into `directory` and returns its URL. */
async function writeSharedFile(directory: string, file: SharedFile) {
  const fileName = file.fileName.replaceAll('/', '-');
  await writeFile(
    `${directory}/${fileName}`,
    fromByteArray(file.bytes),
    'base64',
  );
  return `file://${directory}/${encodeURIComponent(fileName)}`;
}

export async function shareFiles(files: SharedFile[]) {
  const [firstFile] = files;
  if (!firstFile) {
    throw new Error('files must contain at least one file');
  }

  // One directory per call, so an earlier file of the same name stays intact.
  const directory = `${SHARED_DIRECTORY}/${createUuid()}`;
  await mkdir(directory);
  const urls = await Promise.all(
    files.map(file => writeSharedFile(directory, file)),
  );

  await Share.open({
    // On Android, `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept.
    ...(urls.length === 1 ? { url: urls[0] } : { urls }),
    type: firstFile.mimeType,
    failOnCancel: false,
  });
}

export async function deleteExpiredSharedFiles(now: Date) {
  if (!(await exists(SHARED_DIRECTORY))) {
    return;
  }
  for (const { mtime, path } of await readDir(SHARED_DIRECTORY)) {
    if (mtime && now.getTime() - mtime.getTime() >= RETENTION_MS) {
      await deleteIfExists(path);
    }
  }
}

export function deleteAllSharedFiles() {
  return deleteIfExists(SHARED_DIRECTORY);
}
