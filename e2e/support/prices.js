const { mkdtemp, rm } = require('node:fs/promises');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { servePrices } = require('../../scripts/prices/server');
const { expect, figure, openTab, radio } = require('./app');

/** Builds and serves a second copy of the app, with a price server as its source. */
async function serveAppWithProvider(answer) {
  const { build, preview } = await import('vite');
  const provider = await servePrices(answer);
  const outDir = await mkdtemp(join(tmpdir(), 'hisaab-live-'));
  const options = { logLevel: 'error', build: { outDir, emptyOutDir: true } };
  process.env.PRICES_BASE_URL = provider.url;
  await build(options);
  delete process.env.PRICES_BASE_URL;
  const site = await preview({ ...options, preview: { port: 0 } });
  return {
    providerUrl: provider.url,
    url: `http://127.0.0.1:${site.httpServer.address().port}`,
    close: () =>
      Promise.all([
        site.close(),
        provider.close(),
        rm(outDir, { recursive: true }),
      ]),
  };
}

/** Makes the built-in samples misbehave. */
const setFault = (page, fault) =>
  page.evaluate(
    value => localStorage.setItem('samplePriceFault', JSON.stringify(value)),
    fault,
  );

async function openList(page, list) {
  await openTab(page, 'Market');
  await radio(page, list).click();
}

const coinRows = page => figure(page, 'coin-row');
const coinRow = (page, words) => coinRows(page).filter({ hasText: words });

/** The first rows match these, from the top down. Recycled rows are not in the page's order. */
const expectFromTop = (rows, ...patterns) =>
  expect
    .poll(() =>
      rows.evaluateAll(
        (found, count) =>
          found
            .sort(
              (a, b) =>
                a.getBoundingClientRect().top - b.getBoundingClientRect().top,
            )
            .slice(0, count)
            .map(row => row.textContent),
        patterns.length,
      ),
    )
    .toEqual(patterns.map(pattern => expect.stringMatching(pattern)));

/** Holds a finger on a chart, at this part of its width, and gives what it then shows. */
async function touchChart(page, chart, part) {
  await chart.hover();
  const { x, y, width, height } = await chart.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + part * width, y + height / 2);
  const shown = await figure(page, 'chart-readout').textContent();
  await page.mouse.up();
  return shown;
}

module.exports = {
  coinRow,
  coinRows,
  expectFromTop,
  openList,
  serveAppWithProvider,
  setFault,
  touchChart,
};
