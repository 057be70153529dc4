import assert from 'node:assert/strict';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { exportApp } from './expoCli.js';
import { resolveProjectPath } from './projectPath.js';

const MAX_BUNDLE_BYTES = 6_000_000;
const PLATFORMS = ['ios', 'android'];
const PRODUCT_SOURCE = /^\/(mobile\/(?!test\/)|rules\/(?!test\/)|node_modules\/)/;
const outputDirectory = resolveProjectPath('mobile/dist');

// The Hermes compiler ships no binary for Linux on Arm.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

await exportApp('mobile', outputDirectory, [
  '--source-maps',
  ...(canCompileBytecode ? [] : ['--no-bytecode']),
]);

for (const platform of PLATFORMS) {
  const directory = join(outputDirectory, '_expo/static/js', platform);
  const bundlePath = join(
    directory,
    (await readdir(directory)).find((name) => !name.endsWith('.map')),
  );
  const { size } = await stat(bundlePath);
  const { sources } = JSON.parse(await readFile(`${bundlePath}.map`));

  // Sources that are not paths are Metro's own virtual modules.
  const foreignSources = sources.filter(
    (source) => source.startsWith('/') && !PRODUCT_SOURCE.test(source),
  );
  assert.ok(
    sources.includes('/mobile/index.js'),
    `the ${platform} bundle lacks the production entry`,
  );
  assert.deepEqual(
    foreignSources,
    [],
    `the ${platform} bundle has sources outside the product: ${foreignSources}`,
  );
  assert.ok(
    size < MAX_BUNDLE_BYTES,
    `the ${platform} bundle has ${size} bytes, over ${MAX_BUNDLE_BYTES}`,
  );
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} sources, none from dev/`,
  );
}
