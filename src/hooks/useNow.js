import { useEffect, useState } from 'react';
import { subscribeToResume } from '../services/phoneEvents.js';

const MINUTE_MS = 60_000;

/** Returns the present time, renewed at the start of each minute and when the app resumes. */
export function useNow() {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), MINUTE_MS - (now.getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);

  useEffect(() => subscribeToResume(() => setNow(new Date())), []);

  return now;
}
