import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 15_000;

/** Returns the time, so that what depends on a deadline changes while the screen is open. */
export function useNow() {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
