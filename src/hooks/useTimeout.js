import {useEffect, useEffectEvent} from 'react';

/** Calls onTimeout once after delayMs. A change of resetKey restarts it; a null delay stops it. */
export function useTimeout(delayMs, onTimeout, resetKey) {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (delayMs !== null) {
      const timer = setTimeout(() => handleTimeout(), delayMs);
      return () => clearTimeout(timer);
    }
  }, [delayMs, resetKey]);
}
