const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser named by CHROMIUM or found on PATH, if there is one. */
exports.findChromium = () =>
  process.env.CHROMIUM ??
  NAMES.flatMap(name =>
    process.env.PATH.split(delimiter).map(folder => join(folder, name)),
  ).find(existsSync);
