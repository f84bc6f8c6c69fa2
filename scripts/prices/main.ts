import { parseArgs } from 'node:util';
import { SAMPLE_FAULTS } from '../../src/services/prices/sample/answers';
import { limited, sampleAnswers, servePrices } from './server';

async function main() {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '4810' },
      fault: { type: 'string' },
      limit: { type: 'string', default: 'Infinity' },
    },
  });
  const fault = SAMPLE_FAULTS.find(known => known === values.fault);
  if (values.fault && !fault) {
    throw new Error(`--fault must be one of: ${SAMPLE_FAULTS.join(', ')}`);
  }
  if (!(Number(values.limit) > 0)) {
    throw new Error('--limit must be a number of requests a minute');
  }
  const { url } = await servePrices(
    limited(Number(values.limit), sampleAnswers(fault)),
    Number(values.port),
  );
  console.log('Serving sample prices. Start the app with:');
  console.log(`PRICES_BASE_URL=${url} PRICES_ARE_SAMPLES=true npm start`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
