export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  { outcome: 'picked'; uri: string } | { outcome: 'cancelled' } | { outcome: 'denied' };

export interface PhotoPicker {
  /** Returns the sources whose permission is denied. Never shows a prompt. */
  listDeniedSources(): Promise<PhotoSource[]>;
  /** Asks for the camera permission when needed. The system library picker needs none. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Returns the URI of a photo that was taken while Android destroyed the app's activity. */
  recoverPendingPhoto(): Promise<string | null>;
}
