import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';
import { assertReleaseApiUrl } from './assertReleaseApiUrl';

const MAX_BYTECODE_BYTES = 4_500_000;
const PLATFORMS = ['ios', 'android'];
const PROJECT_DIRECTORY = path.join(__dirname, '..');

const HERMESC_FILES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns the compiler that React Native's own Gradle and Xcode builds use. */
const findHermesc = (): string => {
  const hermescFile = HERMESC_FILES[process.platform];
  if (!hermescFile) {
    throw new Error(`hermesc has no build for platform=${process.platform}`);
  }
  const packagePath = require.resolve('hermes-compiler/package.json', {
    paths: [require.resolve('react-native/package.json')],
  });
  return path.join(path.dirname(packagePath), 'hermesc', hermescFile);
};

const runCommand = (command: string, args: string[]): void => {
  const { status, error, stdout, stderr } = spawnSync(command, args, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  });
  if (status !== 0) {
    throw new Error(
      `${command} ${args.join(' ')} failed:\n${error ?? stdout + stderr}`,
    );
  }
};

/** Builds the release bundle of `platform` and returns the size of its bytecode. */
const buildBundle = (platform: string): number => {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  runCommand(process.execPath, [
    require.resolve('@react-native-community/cli/build/bin.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    // Metro's cache does not notice a change of API_URL.
    '--reset-cache',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runCommand(findHermesc(), [
    '-emit-binary',
    '-O',
    '-w',
    // As in android/app/build.gradle and ios/scripts/hermesc.sh.
    '-fstrip-function-names',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
};

const formatSize = (byteCount: number): string =>
  `${(byteCount / 1_000_000).toFixed(2)} MB`;

const buildBundles = (): void => {
  assertReleaseApiUrl(path.join(PROJECT_DIRECTORY, '.env'), process.env);
  for (const platform of PLATFORMS) {
    const byteCount = buildBundle(platform);
    console.log(`${platform}: ${formatSize(byteCount)} of Hermes bytecode`);
    if (byteCount > MAX_BYTECODE_BYTES) {
      console.error(
        `The ${platform} bundle exceeds the limit of ${formatSize(MAX_BYTECODE_BYTES)}`,
      );
      process.exitCode = 1;
    }
  }
};

try {
  buildBundles();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
