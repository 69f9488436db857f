import { useEffect } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import type { PushPayload } from '@/platform/push';

const DISPLAY_DURATION_MS = 8000;

type Props = { payload: PushPayload; onOpen: () => void; onHide: () => void };

export function FakeNotificationBanner({ payload, onOpen, onHide }: Props) {
  useEffect(() => {
    const timer = setTimeout(onHide, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [payload, onHide]);

  function handlePress() {
    onHide();
    onOpen();
  }

  return (
    <Pressable
      role="button"
      aria-label={`Push: ${payload.title}`}
      style={styles.banner}
      onPress={handlePress}
    >
      <Text style={[styles.text, styles.title]}>{payload.title}</Text>
      <Text style={styles.text} numberOfLines={2}>
        {payload.body}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 2, padding: 14, borderRadius: 20, backgroundColor: '#1F2937F2' },
  text: { color: 'white', fontSize: 15 },
  title: { fontWeight: '700' },
});
