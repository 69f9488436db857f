export interface TemporaryFilesAdapter {
  /** Deletes the downloads, and the copies that the photo and document pickers leave. */
  deleteFiles(): void;
}
