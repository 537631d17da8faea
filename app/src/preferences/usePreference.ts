import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';

/**
 * Holds a per-device choice in AsyncStorage. The value is undefined until storage has been read,
 * and `options[0]` when nothing valid is stored. `options` must keep its identity across renders.
 */
export function usePreference<Option extends string>(
  storageKey: string,
  options: readonly [Option, ...Option[]],
): [Option | undefined, (option: Option) => void] {
  const [preference, setPreference] = useState<Option>();

  useEffect(() => {
    AsyncStorage.getItem(storageKey).then(
      (stored) => setPreference(options.find((option) => option === stored) ?? options[0]),
      () => setPreference(options[0]),
    );
  }, [storageKey, options]);

  const savePreference = useCallback(
    (option: Option) => {
      setPreference(option);
      void AsyncStorage.setItem(storageKey, option);
    },
    [storageKey],
  );

  return [preference, savePreference];
}
