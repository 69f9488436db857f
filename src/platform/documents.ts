interface PickedDocument {
  name: string;
  byteCount: number;
  /** Call it at most once. */
  readBytes(): Promise<ArrayBuffer>;
}

export interface DocumentsAdapter {
  /** Opens the system's file picker. Resolves to undefined if the member cancels. */
  pickDocument(): Promise<PickedDocument | undefined>;
}
