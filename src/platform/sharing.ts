interface Download {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

export interface SharingAdapter {
  /** Streams the file to disk and offers it through the system sheet. Rejects if the download fails. */
  shareDownload(download: Download): Promise<void>;
}
