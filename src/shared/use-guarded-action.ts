import { useRef } from 'react';

/**
 * Makes `action` safe against a double tap. Calls are ignored while it runs, and permanently after
 * it returns true, because a closing screen or sheet still receives taps.
 */
export function useGuardedAction<Arguments extends unknown[]>(
  action: (...parameters: Arguments) => boolean | void | Promise<boolean | void>,
): (...parameters: Arguments) => Promise<void> {
  const isLockedRef = useRef(false);

  return async (...parameters) => {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    let isFinal = false;
    try {
      isFinal = (await action(...parameters)) === true;
    } finally {
      isLockedRef.current = isFinal;
    }
  };
}
