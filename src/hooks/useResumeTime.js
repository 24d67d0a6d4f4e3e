import { useEffect, useState } from 'react';

import { subscribeToResume } from '../services/phoneEvents.js';

/** @returns {number} Epoch milliseconds of the mount, or of the last return from the background. */
export function useResumeTime() {
  const [resumeTime, setResumeTime] = useState(Date.now);

  useEffect(() => subscribeToResume(() => setResumeTime(Date.now())), []);

  return resumeTime;
}
