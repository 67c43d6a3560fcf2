// Traces the web's icon outlines from the Material Symbols font (Apache 2.0) and draws the app's icons.
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import sharp from 'sharp';

const require = createRequire(import.meta.url);
const { glyphs } = require('../src/components/ui/glyphs.ts') as typeof import('../src/components/ui/glyphs');
const { palette } = require('../src/theme/palette.ts') as typeof import('../src/theme/palette');
const font = require('fontkit').openSync(
  require.resolve('@expo-google-fonts/material-symbols/500Medium/MaterialSymbols_500Medium.ttf'),
);
const codePoints = require(join(dirname(require.resolve('expo-symbols')), 'android/symbols.json'));
const asset = (name: string) => join(dirname(require.resolve('../package.json')), 'assets', name);

const scale = 960 / font.unitsPerEm;
const outlines = Object.fromEntries(
  Object.entries(glyphs).map(([name, { android }]) => {
    const path: string = font.glyphForCodePoint(codePoints[android]).path.scale(scale, -scale).toSVG();
    return [name, path.replace(/-?\d+\.\d+/g, (number) => String(Math.round(Number(number))))];
  }),
);
writeFileSync(asset('glyph-outlines.json'), `${JSON.stringify(outlines, null, 2)}\n`);

function draw(name: string, size: number, { share, corner }: { share: number; corner?: number }) {
  const ground = corner === undefined ? '' : `<rect width="960" height="960" rx="${corner}" fill="${palette.accent}"/>`;
  const mark = `<path transform="translate(480 480) scale(${share}) translate(-480 480)" d="${outlines.apprentice}" fill="${palette.page}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 960 960">${ground}${mark}</svg>`;
  return sharp(Buffer.from(svg)).png({ palette: true }).toFile(asset(name));
}

await draw('icon.png', 1024, { share: 0.66, corner: 0 });
await draw('adaptive-icon.png', 1024, { share: 0.46 });
await draw('splash.png', 384, { share: 0.62, corner: 280 });
await draw('favicon.png', 96, { share: 0.78, corner: 220 });
