export interface SharedFile {
  fileName: string;
  mimeType: 'application/pdf' | 'text/csv';
  bytes: Uint8Array;
}

export interface PickedPicture {
  /** A local address that stays valid across restarts, until `deletePicture`. */
  uri: string;
  fileName: string;
  mimeType: string;
  byteCount: number;
}

export interface FileService {
  /** Opens the share sheet. Cancelling it is no error. */
  shareFiles(files: SharedFile[]): Promise<void>;
  /** Returns a font that ships with the app, such as `Inter-Regular.ttf`. */
  readFont(fileName: string): Promise<Uint8Array>;
  /** Resolves to null if the user cancels. */
  pickPicture(): Promise<PickedPicture | null>;
  /** Adds `picture` to a multipart body as the part `fieldName`. */
  appendPicture(
    formData: FormData,
    fieldName: string,
    picture: PickedPicture,
  ): Promise<void>;
  deletePicture(picture: PickedPicture): Promise<void>;
  /** Deletes every shared file and picked picture that the app still holds. */
  deleteAllFiles(): Promise<void>;
}
