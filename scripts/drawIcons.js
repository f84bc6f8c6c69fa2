// Draws the phone apps' bitmap icons from assets/icon.svg.
const { chromium } = require('@playwright/test');
const { readFileSync } = require('node:fs');
const { join } = require('node:path');
const { findChromium } = require('./chromium');

const root = join(__dirname, '..');
const icon = readFileSync(join(root, 'assets/icon.svg'), 'utf8');

// The drawing has the margin that Android's adaptive icons crop away.
const cropped = icon.replace(/viewBox="[^"]+"/, 'viewBox="16 16 76 76"');
const markOnly = icon.replace(/<rect[^>]+>/, '');

const IOS = 'ios/Hisaab/Images.xcassets';
const DENSITIES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

const BITMAPS = [
  // The App Store refuses an icon with transparency.
  { file: `${IOS}/AppIcon.appiconset/icon.png`, size: 1024, opaque: true },
  { file: `${IOS}/LaunchMark.imageset/mark.png`, size: 576, svg: markOnly },
  ...Object.entries(DENSITIES).map(([density, size]) => ({
    file: `android/app/src/main/res/mipmap-${density}/ic_launcher.png`,
    size,
    radius: '20%',
  })),
];

async function main() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { file, size, svg = cropped, opaque, radius = 0 } of BITMAPS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<style>body{margin:0}svg{display:block;border-radius:${radius}}</style>${svg}`,
    );
    await page.screenshot({ path: join(root, file), omitBackground: !opaque });
  }
  await browser.close();
}

main();
