import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';

import type { IconName } from '../Icon';

export type ConfirmationOptions = {
  title: string;
  /** Names the consequence of confirming. */
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

export type Confirmation = ConfirmationOptions & { resolve: (isConfirmed: boolean) => void };
export type SheetAction = { label: string; icon?: IconName; destructive?: boolean; onPress: () => void };
export type ActionSheetContent = { actions: SheetAction[]; title?: string };
export type ToastContent = { message: string; tone: 'success' | 'info' | 'error' };

type OverlayState = { confirmation?: Confirmation; actionSheet?: ActionSheetContent; toast?: ToastContent };

export const useOverlayStore = create<OverlayState>(() => ({}));

/** Resolves to false when the dialog is cancelled, dismissed or replaced by another. */
export function confirmAction(options: ConfirmationOptions) {
  resolveConfirmation(false);
  Keyboard.dismiss();
  return new Promise<boolean>((resolve) =>
    useOverlayStore.setState({ confirmation: { ...options, resolve } }),
  );
}

export function resolveConfirmation(isConfirmed: boolean) {
  useOverlayStore.getState().confirmation?.resolve(isConfirmed);
  useOverlayStore.setState({ confirmation: undefined });
}

export function showActionSheet(actions: SheetAction[], title?: string) {
  Keyboard.dismiss();
  useOverlayStore.setState({ actionSheet: { actions, title } });
}

export function hideActionSheet() {
  useOverlayStore.setState({ actionSheet: undefined });
}

/** Shows and announces `message`, with the haptic feedback of its tone. */
export function showToast(message: string, tone: ToastContent['tone'] = 'success') {
  if (tone === 'success') playSuccessHaptic();
  if (tone === 'error') playErrorHaptic();
  useOverlayStore.setState({ toast: { message, tone } });
}

export function hideToast() {
  useOverlayStore.setState({ toast: undefined });
}

export function resetOverlays() {
  resolveConfirmation(false);
  hideActionSheet();
  hideToast();
}
