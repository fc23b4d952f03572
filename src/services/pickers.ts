export interface PickedFile {
  /** For messages only: neither the name nor its extension is trustworthy. */
  name: string;
  /** A plaintext local copy, or null when the system could not deliver it. */
  path: string | null;
  /** Deletes the local copy. */
  release(): Promise<void>;
}

export interface PhotoPicker {
  /** Empty when cancelled. Some pickers return more than `maxCount`. */
  pickPhotos(maxCount: number): Promise<PickedFile[]>;
}

export interface DocumentPicker {
  /** Empty when cancelled. */
  pickImages(): Promise<PickedFile[]>;
  /** Offers files of every type. Null when cancelled. */
  pickFile(): Promise<PickedFile | null>;
}

export interface ImageConverter {
  /**
   * Resolves to upright JPEG bytes. Rejects with AppError `heicUnsupported`
   * when the device has no HEIC decoder.
   */
  convertHeicToJpeg(path: string): Promise<Uint8Array>;
}

export interface DatePickerProps {
  /** The picker is open while it is mounted. Dates are `YYYY-MM-DD`. */
  initialDate: string;
  locale: string;
  colorScheme: 'light' | 'dark';
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(date: string): void;
  onCancel(): void;
}
