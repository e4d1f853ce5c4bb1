import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 500;

/** False for a moment after each change of `value`, so that a double tap cannot land on new buttons. */
export function useHasSettled(value: string): boolean {
  const [settled, setSettled] = useState<string | null>(null);
  if (settled !== null && settled !== value) setSettled(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled === value;
}
