import { useState } from 'react';

/** The value, or the last one while a new one is worked out. */
export function useLatest<Value>(value: Value | undefined): Value | undefined {
  const [last, setLast] = useState(value);
  if (value !== undefined && value !== last) {
    setLast(value);
  }
  return value ?? last;
}
