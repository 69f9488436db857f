import { useEffect, useState } from 'react';

const DELAY_MS = 150;

export function useDebouncedValue<Value>(value: Value) {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [value]);

  return debouncedValue;
}
