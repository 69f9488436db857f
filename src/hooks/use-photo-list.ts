import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';

import { getErrorMessage, hasErrorCode } from '@/api';
import { uploadPhoto } from '@/api/upload-photo';
import { showToast } from '@/components/overlay';
import { useAdapters } from '@/platform';

const UNREADABLE_PHOTO_MESSAGE = 'That photo couldn’t be opened. Try again, or choose another.';

export type PhotoItem = {
  id: string;
  /** Present once the server has the photo. */
  key?: string;
  /** Present for a photo that was picked on this device. */
  source?: { uri: string; abortController: AbortController };
  /** The uploaded fraction, from 0 to 1. */
  progress?: number;
  /** Present while the last attempt to upload has failed. */
  errorMessage?: string;
};

export type PhotoList = ReturnType<typeof usePhotoList>;

function describeUnfinishedItems(items: PhotoItem[]) {
  if (items.some((item) => item.errorMessage)) return 'Retry or remove the photo that didn’t upload.';
  return items.every((item) => item.key) ? undefined : 'You can save once the upload has finished.';
}

/** The ordered photos of a form. Each picked photo is compressed and uploaded at once. */
export function usePhotoList(initialKeys: readonly string[], maxCount: number) {
  const { photos } = useAdapters();
  const [items, setItems] = useState<PhotoItem[]>(() => initialKeys.map((key) => ({ id: key, key })));
  const [isAccessDenied, setIsAccessDenied] = useState(false);

  const abortUploads = useEffectEvent(() => items.forEach(({ source }) => source?.abortController.abort()));
  useEffect(() => () => abortUploads(), []);

  function updateItem(id: string, changes: Partial<PhotoItem>) {
    setItems((current) => current.map((item) => (item.id === id ? { ...item, ...changes } : item)));
  }

  async function uploadItem({ id, source }: PhotoItem) {
    if (!source || source.abortController.signal.aborted) return;
    updateItem(id, { progress: 0, errorMessage: undefined });
    try {
      const key = await uploadPhoto(await photos.compressPhoto(source.uri), {
        signal: source.abortController.signal,
        onProgress: (progress) => updateItem(id, { progress }),
      });
      updateItem(id, { key });
    } catch (error) {
      const isLocalFailure = hasErrorCode(error, 'unexpected_error');
      updateItem(id, { errorMessage: isLocalFailure ? UNREADABLE_PHOTO_MESSAGE : getErrorMessage(error) });
    }
  }

  async function pickItems(pickLimit: number): Promise<PhotoItem[]> {
    try {
      const selection = await photos.pickPhotos(pickLimit);
      setIsAccessDenied(selection.isAccessDenied);
      return selection.uris.map((uri) => ({
        id: randomUUID(),
        source: { uri, abortController: new AbortController() },
      }));
    } catch {
      // The picker fails on a photo that it cannot download from the member's cloud library.
      showToast(UNREADABLE_PHOTO_MESSAGE, 'error');
      return [];
    }
  }

  /** In a full list, one picked photo replaces the first. */
  async function addPhotos() {
    const addedItems = await pickItems(Math.max(1, maxCount - items.length));
    setItems((current) => [...current, ...addedItems].slice(-maxCount));
    // One at a time, because each decoded photo takes tens of megabytes.
    for (const item of addedItems) await uploadItem(item);
  }

  function removePhoto({ id, source }: PhotoItem) {
    source?.abortController.abort();
    setItems((current) => current.filter((item) => item.id !== id));
  }

  function movePhoto(fromIndex: number, toIndex: number) {
    setItems((current) => {
      const reordered = [...current];
      reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
      return reordered;
    });
  }

  const unfinishedReason = describeUnfinishedItems(items);
  return {
    items,
    maxCount,
    /** The keys of the uploaded photos, in order. */
    keys: items.flatMap((item) => item.key ?? []),
    hasChanges: items.map((item) => item.id).join() !== initialKeys.join(),
    isUnfinished: unfinishedReason !== undefined,
    /** Says why the form cannot be saved yet. Pass it to `FormScreen` as `disabledReason`. */
    unfinishedReason,
    isAccessDenied,
    addPhotos,
    retryPhoto: uploadItem,
    removePhoto,
    movePhoto,
  };
}
