/** Photo files. Every `photoPath` has the form `photos/<id>.jpg`, and a file never changes. */
export interface PhotoStore {
  /** Re-encodes the image at `sourceUri`, which drops its metadata, and returns its `photoPath`. */
  importPhoto(sourceUri: string): Promise<string>;
  /** Returns a displayable URI, or null when the file is not on this device. */
  findPhotoUri(photoPath: string): Promise<string | null>;
  listPhotoPaths(): Promise<string[]>;
  readPhoto(photoPath: string): Promise<Uint8Array>;
  writePhoto(photoPath: string, bytes: Uint8Array): Promise<void>;
  deletePhoto(photoPath: string): Promise<void>;
}
