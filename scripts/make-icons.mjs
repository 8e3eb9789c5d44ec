// Renders the app icon, splash and favicon from assets/mark.svg.
import { readFileSync } from 'node:fs';
import sharp from 'sharp';

const PINK = '#FB7299';
const mark = (color) => sharp(Buffer.from(readFileSync('assets/mark.svg', 'utf8').replaceAll('currentColor', color)));

await mark('#fff').flatten({ background: PINK }).toFile('assets/icon.png');
await mark('#fff').toFile('assets/adaptive-icon.png');
await mark(PINK).toFile('assets/splash.png');
await mark('#fff').flatten({ background: PINK }).resize(64).toFile('assets/favicon.png');
