import { createAvatar } from '@dicebear/core';
import * as notionists from '@dicebear/notionists';

export function drawAvatar(handle: string): string {
  return createAvatar(notionists, {
    seed: handle,
    backgroundColor: ['dbeafe', 'fde2e4', 'fbeccb'],
  }).toString();
}
