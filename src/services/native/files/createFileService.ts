import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { MainBundlePath, readFile, readFileAssets } from 'react-native-fs';
import type { FileService } from '../../files';
import type { Services } from '../../types';
import {
  appendPicture,
  deleteAllPictures,
  deletePicture,
  pickPicture,
} from './pictures';
import {
  deleteAllSharedFiles,
  deleteExpiredSharedFiles,
  shareFiles,
} from './sharedFiles';

async function readFont(fileName: string) {
  const base64 =
    Platform.OS === 'android'
      ? await readFileAssets(`fonts/${fileName}`, 'base64')
      : await readFile(`${MainBundlePath}/${fileName}`, 'base64');
  return toByteArray(base64);
}

export function createFileService({
  appLifecycle,
  clock,
  crashReporter,
}: Pick<Services, 'appLifecycle' | 'clock' | 'crashReporter'>): FileService {
  function startCleanup() {
    deleteExpiredSharedFiles(clock.getNow()).catch(crashReporter.reportError);
  }

  startCleanup();
  appLifecycle.subscribe(isForeground => {
    if (isForeground) {
      startCleanup();
    }
  });

  return {
    appendPicture,
    deletePicture,
    pickPicture,
    readFont,
    shareFiles,
    async deleteAllFiles() {
      await Promise.all([deleteAllPictures(), deleteAllSharedFiles()]);
    },
  };
}
