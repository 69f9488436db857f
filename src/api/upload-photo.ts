import { uploadMedia } from './generated';

const UPLOAD_TIMEOUT_MS = 120_000;

type UploadOptions = { signal?: AbortSignal; onProgress: (fraction: number) => void };

/** Uploads a result of `PhotosAdapter.compressPhoto` and resolves to its media key. */
export async function uploadPhoto(file: Blob, { signal, onProgress }: UploadOptions): Promise<string> {
  const form = new FormData();
  form.append('file', file);
  const { data } = await uploadMedia({
    body: { file },
    // The generated serializer would encode React Native's file descriptor as JSON.
    bodySerializer: () => form,
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return data.key;
}
