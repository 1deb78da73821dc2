// Builds the release bundle and compiles it to Hermes bytecode, as Gradle does.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { runNodeScript } from './runNodeScript';

const OUTPUT_DIRECTORY = 'build/bundle';
const BUNDLE_PATH = `${OUTPUT_DIRECTORY}/index.android.bundle`;
const BYTECODE_PATH = `${OUTPUT_DIRECTORY}/index.android.hbc`;

const COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
runNodeScript('react-native/cli.js', [
  'bundle',
  '--platform=android',
  '--dev=false',
  '--minify=false',
  '--entry-file=index.js',
  `--bundle-output=${BUNDLE_PATH}`,
  `--assets-dest=${OUTPUT_DIRECTORY}/res`,
]);
execFileSync(
  `node_modules/hermes-compiler/hermesc/${COMPILER_PATHS[process.platform]}`,
  ['-O', '-w', '-emit-binary', '-out', BYTECODE_PATH, BUNDLE_PATH],
  { stdio: 'inherit' },
);
console.log(`${BYTECODE_PATH}: ${statSync(BYTECODE_PATH).size} bytes`);
