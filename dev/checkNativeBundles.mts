import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = 'frontend';
const MAX_BYTECODE_BYTES = 7_500_000;
const TOOLING_SOURCE_PATTERN = /(^|\/)(dev|test|e2e|benchmark)\//;

/** Exports both platforms, and returns the path of `outputDirectory` from the repository root. */
function exportBundles(outputDirectory: string, flags = ''): string {
  execSync(`npm run export:native -- --output-dir ${outputDirectory} ${flags}`, {
    cwd: APP_DIRECTORY,
    stdio: 'inherit',
  });
  return path.join(APP_DIRECTORY, outputDirectory);
}

function getBundlePath(exportDirectory: string, platform: string): string {
  const metadata = JSON.parse(readFileSync(path.join(exportDirectory, 'metadata.json'), 'utf8'));
  return path.join(exportDirectory, metadata.fileMetadata[platform].bundle);
}

function listToolingSources(bundlePath: string): string[] {
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  return sources.filter(
    (source) => !source.includes('node_modules/') && TOOLING_SOURCE_PATTERN.test(source),
  );
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

// --source-maps moves debug information out of the bytecode, so the size needs its own export.
const bytecodeDirectory = exportBundles('dist/bytecode');
const sourceMapDirectory = exportBundles('dist/source-maps', '--source-maps');

for (const platform of ['ios', 'android']) {
  const byteCount = statSync(getBundlePath(bytecodeDirectory, platform)).size;
  console.log(`${platform} bytecode: ${byteCount} bytes`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    reportFailure(`${platform} bytecode exceeds MAX_BYTECODE_BYTES (${MAX_BYTECODE_BYTES})`);
  }
  for (const source of listToolingSources(getBundlePath(sourceMapDirectory, platform))) {
    reportFailure(`${platform} bundle contains the non-production module ${source}`);
  }
}
