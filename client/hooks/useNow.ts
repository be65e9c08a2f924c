import { useEffect, useState } from 'react';
import { MINUTE_MS } from '@shared/domain/time/timeUnits';

/** Returns the time in epoch milliseconds, and renders again every minute. */
export function useNow(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
