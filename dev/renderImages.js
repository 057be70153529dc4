import { colors } from '@manita/mobile/styles/theme.js';
import sharp from 'sharp';
import { resolveProjectPath } from './projectPath.js';

// Renders the app's icons and the sample photo from their SVG sources.

const ICONS = [
  { fileName: 'logo.png', size: 512, logoSize: 512 },
  { fileName: 'icon.png', size: 1024, logoSize: 740, background: colors.navy },
  // Android may crop everything outside the middle two thirds.
  { fileName: 'adaptive-icon.png', size: 1024, logoSize: 520 },
];

for (const { fileName, size, logoSize, background } of ICONS) {
  const margin = (size - logoSize) / 2;
  const logo = await sharp(resolveProjectPath('mobile/assets/logo.svg'), { density: 400 })
    .resize(logoSize)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: 'transparent' })
    .toBuffer();
  await sharp(logo)
    .flatten(background ? { background } : false)
    .toFile(resolveProjectPath(`mobile/assets/${fileName}`));
}

await sharp(resolveProjectPath('dev/sampleData/geraniums.svg')).toFile(
  resolveProjectPath('dev/sampleData/geraniums.jpg'),
);
