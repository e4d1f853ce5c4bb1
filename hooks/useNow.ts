import { useEffect, useState } from 'react';

import { onReturnToApp } from './onReturnToApp';

const TICK_MS = 30_000;

/** The time, often enough to keep "5 minutes ago" true. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    // Timers stop in the background.
    const stopListening = onReturnToApp(() => setNow(Date.now()));
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, []);
  return now;
}
