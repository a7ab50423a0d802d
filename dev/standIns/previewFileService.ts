import type { FileService, SharedFile } from '../../src/services/files';

// Chromium drops every download after the tenth in a burst.
const DOWNLOAD_INTERVAL_MS = 150;

function downloadFile({ bytes, fileName, mimeType }: SharedFile) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([new Uint8Array(bytes)], { type: mimeType }),
  );
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function chooseImageFile() {
  return new Promise<File | null>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

function readDataUrl(file: File) {
  return new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

/**
 * A picture's `uri` is a data URL: it displays and survives a reload with the
 * state that holds it, so there is no file to delete.
 */
export const previewFileService: FileService = {
  async shareFiles(files) {
    for (const file of files) {
      downloadFile(file);
      await new Promise(resolve => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
    }
  },

  async readFont(fileName) {
    const response = await fetch(`/src/assets/fonts/${fileName}`);
    if (!response.ok) {
      throw new Error(`Font ${fileName} returned HTTP ${response.status}`);
    }
    return new Uint8Array(await response.arrayBuffer());
  },

  async pickPicture() {
    const file = await chooseImageFile();
    return (
      file && {
        uri: await readDataUrl(file),
        fileName: file.name,
        mimeType: file.type,
        byteCount: file.size,
      }
    );
  },

  async appendPicture(formData, fieldName, { uri, fileName }) {
    const response = await fetch(uri);
    formData.append(fieldName, await response.blob(), fileName);
  },

  async deletePicture() {},

  async deleteAllFiles() {},
};
