import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import {
  GENERIC_PRESET,
  withAnswers,
  withMatching,
  type FileProblem,
  type ReadChoices,
  type TablePlace,
} from '../../../core/import/reading';
import { fileProblemText, tableName } from '../../../i18n/readingText';
import { AnswerChips } from './AnswerChips';
import { MappingDialog } from './MappingDialog';
import type { ChoicesProps } from './props';

const MOST_SHOWN = 20;

const canBeMatched = (problem: FileProblem) =>
  problem.reason === 'otherPreset' ||
  (problem.reason === 'unrecognized' && problem.table.header.length >= 4);

/** The files that gave no rows, each with what would let it be read. */
export function FileProblems<Choices extends ReadChoices>({
  problems,
  choices,
  onChoices,
}: ChoicesProps<Choices> & { problems: readonly FileProblem[] }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<TablePlace>();
  const [closedFor, setClosedFor] = useState<readonly FileProblem[]>();

  // "Try Generic" is no advice to one who chose it, so Match columns opens by itself.
  const unknown = problems
    .filter(problem => problem.reason === 'unrecognized')
    .find(canBeMatched);
  const isOffered = choices.preset === GENERIC_PRESET && closedFor !== problems;
  const matching = opened ?? (isOffered ? unknown?.table : undefined);

  return (
    <>
      {problems.slice(0, MOST_SHOWN).map((problem, index) => (
        <View key={index} className='gap-2'>
          <Notice
            kind={
              problem.reason === 'question' || problem.reason === 'otherPreset'
                ? 'warning'
                : 'error'
            }
            title={tableName('table' in problem ? problem.table : problem)}
            text={fileProblemText(problem)}
          />
          {problem.reason === 'question' ? (
            <AnswerChips
              question={problem.question}
              onAnswer={answers =>
                onChoices(withAnswers(choices, problem.table, answers))
              }
            />
          ) : null}
          {'table' in problem && canBeMatched(problem) ? (
            <View className='flex-row flex-wrap gap-2'>
              {problem.reason === 'otherPreset' ? (
                <Button
                  kind='tinted'
                  label={t('reading.readAs', { source: problem.source })}
                  onPress={() => onChoices({ ...choices, preset: undefined })}
                />
              ) : null}
              <Button
                kind='tinted'
                label={t('reading.mapping.title')}
                onPress={() => setOpened(problem.table)}
              />
            </View>
          ) : null}
        </View>
      ))}
      {problems.length > MOST_SHOWN ? (
        <Notice
          kind='error'
          text={t('reading.moreProblems', {
            shown: problems.length - MOST_SHOWN,
          })}
        />
      ) : null}
      {matching ? (
        <MappingDialog
          key={matching.key}
          table={matching}
          onUse={chosen => onChoices(withMatching(choices, matching, chosen))}
          onClose={() => {
            setOpened(undefined);
            setClosedFor(problems);
          }}
        />
      ) : null}
    </>
  );
}
