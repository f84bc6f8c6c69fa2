export type Progress = 'finished' | 'cancelled' | 'partlyCancelled' | 'open';

const WORDS: Record<Progress, string> = {
  finished: `completed complete filled done closed settled cleared deal
    successful success executed confirmed`,
  cancelled: `cancelled canceled cancel failed fail rejected expired
    system_cancelled cancelled_by_system`,
  partlyCancelled: 'partially_cancelled partially_canceled',
  open: 'open new pending init untriggered processing partially_filled',
};

/** By a status in lower case, with underscores between its words. */
export const PROGRESS: ReadonlyMap<string, Progress> = new Map(
  Object.entries(WORDS).flatMap(([progress, words]) =>
    words.split(/\s+/).map(word => [word, progress as Progress] as const),
  ),
);
