import type { PropsWithChildren } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { FullScreenModal } from './ScreenModal';

type TopLayerProps = PropsWithChildren<{ label: string; onDismiss: () => void }>;

/**
 * Covers the whole app, including an open `Sheet`. iOS cannot present two sibling modals, nor a system
 * picker while a modal closes, so it uses a window overlay. Android's `Modal` handles the back button.
 */
export function TopLayer({ label, onDismiss, children }: TopLayerProps) {
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <View
          role="dialog"
          aria-label={label}
          onAccessibilityEscape={onDismiss}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <FullScreenModal aria-label={label} onRequestClose={onDismiss}>
      {children}
    </FullScreenModal>
  );
}
