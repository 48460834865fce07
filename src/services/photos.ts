/** A full-size picture in a place that the system may clear. */
export interface Shot {
  uri: string;
  width: number;
  height: number;
}

export interface Camera {
  /** Asks for the camera permission when it needs to. */
  takePhoto(): Promise<Shot | 'cancelled' | 'denied'>;
  /** The picture that was being taken when the system killed the app, if any. */
  recoverPhoto(): Promise<Shot | null>;
}

/** What `FormData` takes as a file: React Native streams it from its `uri`. */
export type PhotoUpload = Blob | { uri: string; name: string; type: string };

/** Photos that outlive a restart. They go by name, since an update can move their folder. */
export interface PhotoFiles {
  /** Shrinks the shot and stores it as a JPEG under this name. */
  keep(name: string, shot: Shot): Promise<void>;
  /** An address that an image component can show. */
  uriOf(name: string): Promise<string>;
  /** Null when the file is gone. */
  uploadOf(name: string): Promise<PhotoUpload | null>;
  names(): Promise<string[]>;
  /** Does nothing when the file is gone. */
  remove(name: string): Promise<void>;
}
