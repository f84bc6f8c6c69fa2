import { useEffect, useMemo, useState } from 'react';
import type { Work } from '../core/work';
import { advance } from '../stores/activity';
import { useStores } from './useStores';

const DURING_RENDER_MS = 20;

/**
 * The result of work, or undefined while long work runs. It starts again when
 * `start` changes, so memoise it. While its input loads, `start` gives no work.
 */
export function useWork<Result>(
  start: () => Work<Result> | undefined,
): Result | undefined {
  const { activity } = useStores();
  // Short work ends here, so that no skeleton flashes.
  const begun = useMemo(() => {
    const work = start();
    return work && { work, step: advance(work, DURING_RENDER_MS) };
  }, [start]);
  const [finished, setFinished] = useState<{
    work: Work<Result>;
    result: Result;
  }>();

  useEffect(() => {
    if (!begun || begun.step.done) {
      return;
    }
    const { work } = begun;
    let wanted = true;
    void activity
      .run(work)
      .then(result => wanted && setFinished({ work, result }));
    return () => {
      wanted = false;
      work.return(undefined as Result);
    };
  }, [activity, begun]);

  if (begun?.step.done) {
    return begun.step.value;
  }
  return finished?.work === begun?.work ? finished?.result : undefined;
}
