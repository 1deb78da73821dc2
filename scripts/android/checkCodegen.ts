// Runs codegen on the TurboModule specs and compares the Kotlin modules with its output.
import { readdirSync, readFileSync, mkdirSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { codegenConfig } from '../../package.json';
import { findSpecMismatches } from './findSpecMismatches';
import { runNodeScript } from './runNodeScript';

const OUTPUT_DIRECTORY = 'build/codegen';
const SCHEMA_PATH = `${OUTPUT_DIRECTORY}/schema.json`;

function generateSpecs(): void {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  runNodeScript(
    '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    ['--platform=android', SCHEMA_PATH, codegenConfig.jsSrcsDir],
  );
  runNodeScript('react-native/scripts/generate-specs-cli.js', [
    '--platform=android',
    `--schemaPath=${SCHEMA_PATH}`,
    `--outputDir=${OUTPUT_DIRECTORY}`,
    `--libraryName=${codegenConfig.name}`,
    `--javaPackageName=${codegenConfig.android.javaPackageName}`,
  ]);
}

function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(path => path.endsWith(extension))
    .map(path => join(directory, path));
}

function checkSpec(specPath: string, kotlinSources: string[]): string[] {
  const specName = basename(specPath, '.java');
  const projectSource = kotlinSources.join('\n');
  const moduleSource = kotlinSources.find(source =>
    source.includes(`${specName}(`),
  );
  if (moduleSource === undefined) {
    return [`${specName}: no Kotlin class extends it`];
  }
  if (!projectSource.includes(`${specName}.NAME to ::`)) {
    return [`${specName}: no application class registers its module`];
  }
  const specSource = readFileSync(specPath, 'utf8');
  return findSpecMismatches(specSource, moduleSource, projectSource).map(
    mismatch => `${specName}: ${mismatch}`,
  );
}

generateSpecs();
const specPaths = listFiles(`${OUTPUT_DIRECTORY}/java`, '.java');
const sources = listFiles('android/app/src', '.kt').map(path =>
  readFileSync(path, 'utf8'),
);
const mismatches = specPaths.flatMap(path => checkSpec(path, sources));

mismatches.forEach(mismatch => console.error(mismatch));
console.log(`${specPaths.length} specs, ${mismatches.length} mismatches`);
process.exitCode = mismatches.length === 0 ? 0 : 1;
