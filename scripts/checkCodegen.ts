/** Runs React Native's codegen for both platforms and compares its output with the app's native modules. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { codegenConfig } from '../package.json';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const ANDROID_MODULES_DIRECTORY =
  'android/app/src/main/kotlin/app/hereabouts/modules';
const IOS_MODULES_DIRECTORY = 'ios/Hereabouts/Modules';

/** Maps each spec in src/specs to the class that implements it on each platform. */
const IMPLEMENTATIONS: Record<string, { android?: string; ios?: string }> = {
  NativeBlockStore: { android: 'BlockStoreModule' },
  NativeCloudAccount: { ios: 'CloudAccountModule' },
  NativeLanguageModel: { ios: 'LanguageModelModule' },
  NativeWatchChannel: {
    android: 'WatchChannelModule',
    ios: 'WatchChannelModule',
  },
};

const readSource = (...segments: string[]): string =>
  readFileSync(path.resolve(ROOT_DIRECTORY, ...segments), 'utf8');

const readGeneratedFile = (outputDirectory: string, name: string): string => {
  const file = readdirSync(outputDirectory, {
    recursive: true,
    encoding: 'utf8',
  }).find(candidate => path.basename(candidate) === name);
  if (!file) {
    throw new Error(`Codegen did not generate ${name}`);
  }
  return readSource(outputDirectory, file);
};

/** Returns the Kotlin declaration of each abstract method in a generated Java class. */
const getKotlinSignatures = (javaSource: string): string[] =>
  [...javaSource.matchAll(/public abstract void (.+);/g)].map(
    ([, method = '']) =>
      `override fun ${method.replace(/(\w+) (\w+)/g, '$2: $1')}`,
  );

/** Returns the method declarations of `protocolName` in a generated header. */
const getObjcSignatures = (header: string, protocolName: string): string[] =>
  header
    .match(new RegExp(`@protocol ${protocolName} .*?@end`, 's'))?.[0]
    .match(/^- \([^;]+/gm) ?? [];

const removeWhitespace = (text: string): string => text.replace(/\s/g, '');

const checkSignatures = (file: string, signatures: string[]): string[] => {
  if (signatures.length === 0) {
    return [`Codegen generated no methods for ${file}`];
  }
  const source = removeWhitespace(readSource(file));
  return signatures
    .filter(signature => !source.includes(removeWhitespace(signature)))
    .map(signature => `${file} lacks ${signature}`);
};

const checkSpec = (specName: string, outputDirectory: string): string[] => {
  const { android, ios } = IMPLEMENTATIONS[specName] ?? {};
  if (!android && !ios) {
    return [`IMPLEMENTATIONS has no entry for ${specName}`];
  }
  const problems: string[] = [];
  if (android) {
    const java = readGeneratedFile(outputDirectory, `${specName}Spec.java`);
    const file = `${ANDROID_MODULES_DIRECTORY}/${android}.kt`;
    problems.push(...checkSignatures(file, getKotlinSignatures(java)));
  }
  if (ios) {
    const header = readGeneratedFile(
      outputDirectory,
      `${codegenConfig.name}.h`,
    );
    const signatures = getObjcSignatures(header, `${specName}Spec`);
    const file = `${IOS_MODULES_DIRECTORY}/${ios}.mm`;
    problems.push(...checkSignatures(file, signatures));
  }
  return problems;
};

const checkCodegen = (outputDirectory: string): string[] => {
  execFileSync(
    process.execPath,
    [
      require.resolve('@react-native-community/cli/build/bin.js'),
      'codegen',
      '--platform=all',
      `--outputPath=${outputDirectory}`,
    ],
    { cwd: ROOT_DIRECTORY, encoding: 'utf8' },
  );
  return readdirSync(path.join(ROOT_DIRECTORY, codegenConfig.jsSrcsDir))
    .map(fileName => path.parse(fileName).name)
    .flatMap(specName => checkSpec(specName, outputDirectory));
};

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'codegen-'));
try {
  const problems = checkCodegen(temporaryDirectory);
  if (problems.length > 0) {
    console.error(problems.join('\n'));
    process.exitCode = 1;
  } else {
    console.log('The native modules implement every generated method.');
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
