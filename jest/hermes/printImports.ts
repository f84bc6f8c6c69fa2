import { importResults } from './importCases';

importResults().then(
  results => console.log(JSON.stringify(results)),
  error => console.log(error.stack),
);
