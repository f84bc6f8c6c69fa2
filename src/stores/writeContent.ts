import type { Content } from '../reports/draw/content';
import type { Append, Piece } from '../services/files/types';
import {
  advance,
  letScreenDraw,
  SLICE_MS,
  type ActivityStore,
} from './activity';

/** Appends what each slice of the work has made, so that no file is held whole. */
export const writeContent = (
  activity: ActivityStore,
  content: Content<Piece>,
  append: Append,
): Promise<void> =>
  activity.track(async report => {
    const made: Piece[] = [];
    const work = content.write(piece => made.push(piece));
    for (;;) {
      const step = advance(work, SLICE_MS);
      const pieces = made.splice(0);
      const isText = pieces.every(piece => typeof piece === 'string');
      for (const piece of isText ? [pieces.join('')] : pieces) {
        await append(piece);
      }
      if (step.done) {
        return;
      }
      report(step.value);
      await letScreenDraw();
    }
  });
