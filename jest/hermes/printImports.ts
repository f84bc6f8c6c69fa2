import { hostSql, runOnHost } from '../../scripts/hermes/host';
import { importResults } from './importCases';

runOnHost(async () =>
  console.log(JSON.stringify(await importResults(hostSql))),
);
