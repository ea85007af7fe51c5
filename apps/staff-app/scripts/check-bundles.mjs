// Fails the build if a Hermes bundle is missing, too large, or holds a module from dev/.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const MAX_BUNDLE_BYTES = 8_000_000;

for (const platform of ['ios', 'android']) {
  const directory = join('dist/_expo/static/js', platform);
  const bundlePath = join(
    directory,
    readdirSync(directory).find((fileName) => fileName.endsWith('.hbc')),
  );
  const byteCount = statSync(bundlePath).size;
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devSources = sources.filter((source) => /^[./]*dev\//.test(source));

  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle holds development code: ${devSources.join(', ')}`);
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(
      `The ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}.`,
    );
  }
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(1)} MB, no development code`);
}
