import { headerKey } from './headings';
import type {
  Answers,
  Matching,
  Question,
  ReadChoices,
  TablePlace,
} from './types';

export const ANSWERS: { [Asked in Question]: NonNullable<Answers[Asked]>[] } = {
  dateOrder: ['dayFirst', 'monthFirst'],
  direction: ['deposits', 'withdrawals'],
  tax: ['tds', 'fee', 'ignore'],
};

export const withAnswers = <Choices extends ReadChoices>(
  choices: Choices,
  { key }: TablePlace,
  answers: Answers,
): Choices => ({
  ...choices,
  answers: {
    ...choices.answers,
    [key]: { ...choices.answers?.[key], ...answers },
  },
});

/** Every table with this header is then read so. */
export const withMatching = <Choices extends ReadChoices>(
  choices: Choices,
  table: TablePlace,
  matching: Matching,
): Choices => ({
  ...withAnswers(choices, table, { exchange: undefined }),
  matchings: { ...choices.matchings, [headerKey(table.header)]: matching },
});
