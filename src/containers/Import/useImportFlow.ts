import { useState } from 'react';
import type {
  ImportChoices,
  PresetId,
  Refusal,
  SourceFile,
} from '../../core/import';
import { useAction } from '../../hooks/useAction';
import { useStores } from '../../hooks/useStores';
import type { ImportPreview } from '../../stores/imports';

type Step =
  | { name: 'pick'; refusal?: Refusal; files?: readonly SourceFile[] }
  | { name: 'preview'; preview: ImportPreview }
  | { name: 'done'; added: number };

/** The steps of an import: pick, preview, confirm. */
export function useImportFlow() {
  const { imports } = useStores();
  const { perform, busy } = useAction();
  const [step, setStep] = useState<Step>({ name: 'pick' });

  async function read(files: readonly SourceFile[], choices: ImportChoices) {
    const outcome = await imports.preview(files, choices);
    if (outcome.status === 'done') {
      setStep({ name: 'preview', preview: outcome.value });
    } else if (outcome.status === 'refused') {
      setStep({ name: 'pick', refusal: outcome.refusal, files });
    }
    return outcome;
  }

  return {
    step,
    busy,
    restart: () => setStep({ name: 'pick' }),

    pick: (preset: PresetId) =>
      perform(async () => {
        const picked = await imports.pick();
        if (picked.status === 'refused') {
          setStep({ name: 'pick', refusal: picked.refusal });
        }
        return picked.status === 'done'
          ? read(picked.value, { preset })
          : picked;
      }),

    reread: (files: readonly SourceFile[], choices: ImportChoices) =>
      perform(() => read(files, choices)),

    async confirm(preview: ImportPreview) {
      const outcome = await perform(() => imports.confirm(preview));
      if (outcome?.status === 'done') {
        setStep({ name: 'done', added: outcome.value });
      }
    },
  };
}

export type ImportFlow = ReturnType<typeof useImportFlow>;
