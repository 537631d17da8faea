import { useRef } from 'react';

/**
 * Returns a function that runs `storeWrite`, and then `onStored` if it resolved to true. Further
 * calls are ignored unless it failed, so that a double tap stores one write.
 */
export function useSingleWrite(
  onStored: () => void,
): (storeWrite: () => Promise<boolean>) => Promise<void> {
  const isSubmitted = useRef(false);

  return async (storeWrite) => {
    if (isSubmitted.current) return;
    isSubmitted.current = true;
    if (await storeWrite()) onStored();
    else isSubmitted.current = false;
  };
}
