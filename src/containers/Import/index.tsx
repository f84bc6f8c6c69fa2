import { useState } from 'react';
import type { PresetId } from '../../core/import';
import { Imported } from './Imported';
import { PickFiles } from './PickFiles';
import { Preview } from './Preview';
import { useImportFlow } from './useImportFlow';

export default function Import() {
  const flow = useImportFlow();
  const [preset, setPreset] = useState<PresetId>('coindcx');
  switch (flow.step.name) {
    case 'pick':
      return (
        <PickFiles
          flow={flow}
          preset={preset}
          onPreset={setPreset}
          refusal={flow.step.refusal}
          files={flow.step.files}
        />
      );
    case 'preview':
      return <Preview flow={flow} preview={flow.step.preview} />;
    case 'done':
      return <Imported added={flow.step.added} />;
  }
}
