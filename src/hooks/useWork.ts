import { useEffect, useState } from 'react';
import type { Work } from '../core/work';
import { useStores } from './useStores';

/**
 * The result of long work, or undefined while it runs. It starts again when
 * `start` changes, so memoise it.
 */
export function useWork<Result>(start: () => Work<Result>): Result | undefined {
  const { activity } = useStores();
  const [finished, setFinished] = useState<{
    start: typeof start;
    result: Result;
  }>();

  useEffect(() => {
    const work = start();
    let wanted = true;
    void activity
      .run(work)
      .then(result => wanted && setFinished({ start, result }));
    return () => {
      wanted = false;
      work.return(undefined as Result);
    };
  }, [activity, start]);

  return finished?.start === start ? finished.result : undefined;
}
