import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  stat,
} from 'react-native-fs';
import { v4 as createUuid } from 'uuid';
import type { PickedPicture } from '../../files';
import { deleteIfExists } from './deleteIfExists';

const PICTURES_DIRECTORY = `${DocumentDirectoryPath}/pictures`;

/** iOS can move the app's container at an update; `Image` expands `~` to the current one. */
function getStableUri(fileName: string) {
  return Platform.OS === 'ios'
    ? `~/Documents/pictures/${fileName}`
    : `file://${PICTURES_DIRECTORY}/${fileName}`;
}

function getCurrentPath({ uri }: PickedPicture) {
  return `${PICTURES_DIRECTORY}${uri.slice(uri.lastIndexOf('/'))}`;
}

async function pickImageDocument() {
  try {
    const [document] = await pick({ type: types.images });
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/** Copies the document at `uri` into the pictures directory and returns its path. */
async function storeDocument(uri: string, fileName: string) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }

  const path = `${PICTURES_DIRECTORY}/${fileName}`;
  try {
    await mkdir(PICTURES_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    await moveFile(copy.localUri, path);
  } finally {
    // keepLocalCopy creates one directory per call.
    await deleteIfExists(
      copy.localUri.slice(0, copy.localUri.lastIndexOf('/')),
    );
  }
  return path;
}

export async function pickPicture(): Promise<PickedPicture | null> {
  const document = await pickImageDocument();
  if (!document) {
    return null;
  }

  const mimeType = document.type ?? 'application/octet-stream';
  // iOS derives a local file's type from its extension, both to display and to upload it.
  const extension = /\/(\w+)/.exec(mimeType)?.[1] ?? 'bin';
  const storedName = `${createUuid()}.${extension}`;
  const path = await storeDocument(document.uri, storedName);
  return {
    uri: getStableUri(storedName),
    fileName: document.name ?? storedName,
    mimeType,
    // A document provider need not report a size.
    byteCount: (await stat(path)).size,
  };
}

export async function appendPicture(
  formData: FormData,
  fieldName: string,
  picture: PickedPicture,
) {
  const path = getCurrentPath(picture);
  // The upload would report a missing file as a network error.
  if (!(await exists(path))) {
    throw new Error(`No picture is stored at ${path}`);
  }
  formData.append(fieldName, {
    uri: `file://${path}`,
    name: picture.fileName,
    type: picture.mimeType,
  });
}

export function deletePicture(picture: PickedPicture) {
  return deleteIfExists(getCurrentPath(picture));
}

export function deleteAllPictures() {
  return deleteIfExists(PICTURES_DIRECTORY);
}
