import { useState } from 'react';
import type { FileProblem, ImportChoices, SourceFile } from '../../core/import';
import { useAction } from '../../hooks/useAction';
import { useStores } from '../../hooks/useStores';
import { hasItsRows, type ImportPreview } from '../../stores/imports';

interface Picking {
  name: 'pick';
  /** Why the last files gave no rows. An answer may yet let them be read. */
  problems: readonly FileProblem[];
  picked: readonly SourceFile[];
  choices: ImportChoices;
}

type Step =
  | Picking
  | { name: 'preview'; preview: ImportPreview }
  | { name: 'done'; batchId: string; added: number };

const START: Picking = { name: 'pick', problems: [], picked: [], choices: {} };

/** The steps of an import: pick, preview, confirm. */
export function useImportFlow() {
  const { imports } = useStores();
  const { perform, busy } = useAction();
  const [step, setStep] = useState<Step>(START);

  async function read(
    picked: readonly SourceFile[],
    choices: ImportChoices,
    earlier?: ImportPreview,
  ) {
    const outcome = await imports.preview(picked, choices, earlier);
    if (outcome.status === 'done') {
      setStep({ name: 'preview', preview: outcome.value });
    } else if (outcome.status === 'refused') {
      setStep({ name: 'pick', problems: outcome.problems, picked, choices });
    }
    return outcome;
  }

  return {
    step,
    busy,
    restart: () => setStep(START),

    pick: (preset?: string) =>
      perform(async () => {
        const picked = await imports.pick();
        if (picked.status === 'refused') {
          setStep({ ...START, problems: picked.problems });
        }
        return picked.status === 'done'
          ? read(picked.value, { preset })
          : picked;
      }),

    /** Works the same files out again. */
    choose(choices: ImportChoices) {
      if (step.name === 'pick') {
        void perform(() => read(step.picked, choices));
      } else if (step.name === 'preview') {
        void perform(() => read(step.preview.picked, choices, step.preview));
      }
    },

    async confirm(preview: ImportPreview) {
      const outcome = await perform(() => imports.confirm(preview));
      if (outcome?.status === 'done') {
        const { batchId } = preview;
        setStep({ name: 'done', batchId, added: outcome.value.new });
      } else if (outcome && !hasItsRows(preview)) {
        await perform(() => read(preview.picked, preview.choices, preview));
      }
    },
  };
}

export type ImportFlow = ReturnType<typeof useImportFlow>;
