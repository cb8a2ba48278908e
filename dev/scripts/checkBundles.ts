// Compiles the iOS and Android bundles to Hermes bytecode, and checks their size and sources.
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BYTECODE_BYTES = 8_000_000;
const NON_PRODUCT_SOURCE = /^\/?(dev|e2e|bench)\/|^\/?src\/.*\.test\./;

function readJson(relativePath: string) {
  return JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${relativePath}`, 'utf8'));
}

execSync(`npx expo export --source-maps --output-dir ${OUTPUT_DIRECTORY}`, { stdio: 'inherit' });

for (const platform of ['ios', 'android']) {
  const bundlePath: string = readJson('metadata.json').fileMetadata[platform].bundle;
  const sources: string[] = readJson(`${bundlePath}.map`).sources;
  const unexpectedSources = sources.filter((source) => NON_PRODUCT_SOURCE.test(source));
  if (unexpectedSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${unexpectedSources.join(', ')}`);
  }
  const { size } = statSync(`${OUTPUT_DIRECTORY}/${bundlePath}`);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bytecode must be <= ${MAX_BYTECODE_BYTES} bytes, received ${size}`,
    );
  }
  console.log(`${platform}: ${size} bytes of bytecode from ${sources.length} modules`);
}
