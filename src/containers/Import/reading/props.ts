import type { ReadChoices } from '../../../core/import/reading';

/** For a part of the screen that changes how the files are read. */
export interface ChoicesProps<Choices extends ReadChoices> {
  choices: Choices;
  onChoices: (choices: Choices) => void;
}
