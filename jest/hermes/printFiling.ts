// React Native gives an app this same AbortController; the bare VM has none.
import { AbortController } from 'abort-controller/dist/abort-controller';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { startHeadless } from '../../scripts/headless';
import { entryArguments, hostSql, runOnHost } from '../../scripts/hermes/host';
import { unzip } from '../../src/services/unzip';
import { duesResults } from '../duesCases';

global.AbortController = AbortController;

runOnHost(async () => {
  const [zip, password] = entryArguments;
  const { files, form26as } = await startHeadless({
    openSql: hostSql(),
    unzip,
  });
  files.toPick.push({ name: 'form.zip', bytes: fromBase64(zip) });
  const locked = await form26as.pick(2025);
  const statement = await locked.unlock(password);
  console.log(JSON.stringify({ dues: duesResults(), statement }));
});
