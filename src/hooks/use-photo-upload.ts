import { usePhotoList } from './use-photo-list';

export type PhotoUpload = ReturnType<typeof usePhotoUpload>;

/** One optional photo, such as an avatar. Choosing another replaces it. */
export function usePhotoUpload(initialKey: string | undefined) {
  const list = usePhotoList(initialKey ? [initialKey] : [], 1);
  const [item] = list.items;
  return {
    item,
    key: item?.key,
    hasChanges: list.hasChanges,
    unfinishedReason: list.unfinishedReason,
    isAccessDenied: list.isAccessDenied,
    choosePhoto: list.addPhotos,
    retryPhoto: () => item && list.retryPhoto(item),
    removePhoto: () => item && list.removePhoto(item),
  };
}
