import { useCallback, useState } from 'react';

/** Hands an error from async code to the error boundary, which sees only renders. */
export function useReportBug(): (error: unknown) => void {
  const [, throwInRender] = useState();
  return useCallback(
    error =>
      throwInRender(() => {
        throw error;
      }),
    [],
  );
}
