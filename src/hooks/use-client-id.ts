import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** An idempotency key that is stable across retries. Renew it after a success to create another record. */
export function useClientId() {
  const [clientId, setClientId] = useState(() => randomUUID());
  return { clientId, renewClientId: () => setClientId(randomUUID()) };
}
