import { useState } from 'react';
import { Imported } from './Imported';
import { Preview } from './Preview';
import { FileProblems, PickFiles } from './reading';
import { useImportFlow } from './useImportFlow';

export default function Import() {
  const flow = useImportFlow();
  const [preset, setPreset] = useState<string>();
  const { step } = flow;
  switch (step.name) {
    case 'pick':
      return (
        <PickFiles
          preset={preset}
          onPreset={setPreset}
          busy={flow.busy}
          onPick={() => flow.pick(preset)}>
          <FileProblems
            problems={step.problems}
            choices={step.choices}
            onChoices={flow.choose}
          />
        </PickFiles>
      );
    case 'preview':
      return <Preview flow={flow} preview={step.preview} />;
    case 'done':
      return <Imported batchId={step.batchId} added={step.added} />;
  }
}
