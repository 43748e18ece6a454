import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundle';
const DEVELOPMENT_SOURCE_PATTERN = /^(bench|dev|scripts|test)[\\/]/;
const HERMESC_PATHS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

function createBundle(platform: string, bundlePath: string): void {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      // The native builds also skip minification, which has no effect on Hermes bytecode.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

function assertNoDevelopmentSources(bundlePath: string): void {
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentSources = sourceMap.sources
    .map(sourcePath => relative('.', sourcePath))
    .filter(sourcePath => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath));
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains development sources: ${developmentSources.join(', ')}`);
  }
}

function compileBytecode(bundlePath: string): void {
  const host = `${process.platform}-${process.arch}`;
  const hermescPath = HERMESC_PATHS[host];
  if (hermescPath === undefined) {
    console.warn(`${bundlePath} is not compiled: hermes-compiler has no binary for host=${host}`);
    return;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    join('node_modules/hermes-compiler/hermesc', hermescPath),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  createBundle(platform, bundlePath);
  assertNoDevelopmentSources(bundlePath);
  compileBytecode(bundlePath);
}
