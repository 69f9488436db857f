import { useState } from 'react';
import { FlatList, Modal, Pressable, StyleSheet, Text, View } from 'react-native';

import { getErrorMessage } from '@/api';
import type { Adapters } from '@/platform';
import { useSessionToken } from '@/stores/session';

import { listTestLogins, signInAs, type TestLogin } from './test-logins';

/** Signs in as any member of the dev database. Once signed in, it shrinks to a handle on the left edge. */
export function LoginPanel({ adapters }: { adapters: Adapters }) {
  const isSignedIn = useSessionToken() !== undefined;
  const [isOpen, setIsOpen] = useState(false);
  const [logins, setLogins] = useState<TestLogin[]>([]);
  const [error, setError] = useState<unknown>();

  function openPanel() {
    setError(undefined);
    setIsOpen(true);
    listTestLogins().then(setLogins, setError);
  }

  function closePanel() {
    setIsOpen(false);
  }

  function renderLogin({ item }: { item: TestLogin }) {
    return (
      <Pressable
        role="button"
        style={styles.row}
        onPress={() => signInAs(adapters, item.email).then(closePanel, setError)}
      >
        <Text style={styles.name}>{item.name || 'No name yet'}</Text>
        <Text style={styles.detail}>
          {item.email} · {item.status === 'approved' ? item.role : item.status}
        </Text>
      </Pressable>
    );
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="Test logins"
        style={isSignedIn ? styles.handle : styles.button}
        onPress={openPanel}
      >
        {!isSignedIn && <Text style={styles.buttonLabel}>Test logins</Text>}
      </Pressable>
      <Modal transparent visible={isOpen} animationType="fade" onRequestClose={closePanel}>
        <Pressable role="button" aria-label="Close" style={styles.backdrop} onPress={closePanel} />
        <View style={styles.panel}>
          <Text role="heading" style={styles.title}>
            Test logins
          </Text>
          <Text style={styles.detail}>
            {error ? getErrorMessage(error) : 'Development only. Emailed codes also appear in the terminal.'}
          </Text>
          <FlatList data={logins} renderItem={renderLogin} />
        </View>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: 56,
    right: 16,
    padding: 13,
    borderRadius: 22,
    backgroundColor: '#FBBF24',
  },
  buttonLabel: { fontSize: 14, fontWeight: '700', color: '#1C1917' },
  handle: {
    position: 'absolute',
    top: '45%',
    left: -8,
    width: 16,
    height: 56,
    borderRadius: 8,
    backgroundColor: '#FBBF24',
  },
  backdrop: { flex: 1, backgroundColor: '#0008' },
  panel: { flex: 3, gap: 6, paddingTop: 20, paddingHorizontal: 20, backgroundColor: '#1C1917' },
  title: { fontSize: 20, fontWeight: '800', color: '#FBBF24' },
  row: { gap: 2, paddingVertical: 11, borderBottomWidth: 1, borderColor: '#44403C' },
  name: { fontSize: 16, fontWeight: '700', color: '#FAFAF9' },
  detail: { fontSize: 13, color: '#D6D3D1' },
});
