import { useEffect, useRef } from 'react';
import type { Check } from './check';

/** Returns the last defined `check`: a record is still accepted after its task is removed. */
export function useLatestCheck(check: Check | undefined): Check | undefined {
  const latestCheck = useRef(check);
  useEffect(() => {
    latestCheck.current = check ?? latestCheck.current;
  });
  return check ?? latestCheck.current;
}
