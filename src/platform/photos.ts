export interface PhotoSelection {
  isAccessDenied: boolean;
  /** Empty when access is denied or the member cancels. */
  uris: string[];
}

export interface PhotosAdapter {
  /** Opens the photo library for at most `maxCount` photos, which must be 1 or more. */
  pickPhotos(maxCount: number): Promise<PhotoSelection>;
  /**
   * Re-encodes a photo as a JPEG of at most 2048 px and about 1 MB, without its metadata. The result
   * is only for `FormData.append`. Rejects if the photo cannot be decoded.
   */
  compressPhoto(uri: string): Promise<Blob>;
}
