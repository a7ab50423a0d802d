import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type {
  FileService,
  PickedPicture,
  SharedFile,
} from '../../src/services/files';

const FONTS_DIRECTORY = join(__dirname, '../../src/assets/fonts');

export function buildPicture(
  overrides: Partial<PickedPicture> = {},
): PickedPicture {
  return {
    uri: 'file:///pictures/1/screenshot.png',
    fileName: 'screenshot.png',
    mimeType: 'image/png',
    byteCount: 2048,
    ...overrides,
  };
}

export class FakeFileService implements FileService {
  /** Every file that was shared, oldest first. */
  readonly sharedFiles: SharedFile[] = [];
  /** The pictures that were picked and not deleted. */
  storedPictures: PickedPicture[] = [];
  /** The result of `pickPicture`; null cancels the picker. */
  pictureToPick: PickedPicture | null = null;
  deleteAllCallCount = 0;
  shouldFailPicking = false;
  shouldFailSharing = false;

  async shareFiles(files: SharedFile[]) {
    if (this.shouldFailSharing) {
      throw new Error('shareFiles failed because shouldFailSharing is set');
    }
    this.sharedFiles.push(...files);
  }

  async readFont(fileName: string) {
    return new Uint8Array(readFileSync(join(FONTS_DIRECTORY, fileName)));
  }

  async pickPicture() {
    if (this.shouldFailPicking) {
      throw new Error('pickPicture failed because shouldFailPicking is set');
    }
    if (this.pictureToPick) {
      this.storedPictures.push(this.pictureToPick);
    }
    return this.pictureToPick;
  }

  async appendPicture(
    formData: FormData,
    fieldName: string,
    { uri, fileName, mimeType, byteCount }: PickedPicture,
  ) {
    if (!this.storedPictures.some(picture => picture.uri === uri)) {
      throw new Error(`No picture is stored at ${uri}`);
    }
    formData.append(
      fieldName,
      new File([new Uint8Array(byteCount)], fileName, { type: mimeType }),
    );
  }

  async deletePicture({ uri }: PickedPicture) {
    this.storedPictures = this.storedPictures.filter(
      picture => picture.uri !== uri,
    );
  }

  async deleteAllFiles() {
    this.storedPictures = [];
    this.deleteAllCallCount += 1;
  }
}
