import { useCallback, useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { readJson } from '@/services/KeyValueStore';

/** A preference that this device remembers. The third value tells whether it has been read yet. */
export function useStoredState<Value>(
  key: string,
  fallback: Value,
): [value: Value, set: (value: Value) => void, read: boolean] {
  const { storage } = useServices();
  const [stored, setStored] = useState<{ key: string; value: Value | null }>();

  useEffect(() => {
    void readJson<Value>(storage, key)
      .catch(() => null)
      .then((value) => setStored((newer) => (newer?.key === key ? newer : { key, value })));
  }, [storage, key]);

  const set = useCallback(
    (value: Value) => {
      setStored({ key, value });
      void storage.setItem(key, JSON.stringify(value));
    },
    [storage, key],
  );

  const read = stored?.key === key;
  return [read ? (stored.value ?? fallback) : fallback, set, read];
}
