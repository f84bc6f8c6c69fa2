const { mkdtemp, rm } = require('node:fs/promises');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { sampleAnswers, servePrices } = require('../../scripts/prices/server');

/** Builds and serves a second copy of the app, with a price server as its source. */
async function serveAppWithProvider() {
  const { build, preview } = await import('vite');
  const answer = sampleAnswers();
  const provider = await servePrices(answer);
  const outDir = await mkdtemp(join(tmpdir(), 'hisaab-live-'));
  const options = { logLevel: 'error', build: { outDir, emptyOutDir: true } };
  process.env.PRICES_BASE_URL = provider.url;
  await build(options);
  delete process.env.PRICES_BASE_URL;
  const site = await preview({ ...options, preview: { port: 0 } });
  return {
    provider: { url: provider.url, answer },
    url: `http://127.0.0.1:${site.httpServer.address().port}`,
    close: () =>
      Promise.all([
        site.close(),
        provider.close(),
        rm(outDir, { recursive: true }),
      ]),
  };
}

module.exports = { serveAppWithProvider };
