/** Checks the Xcode project's references, plists and translations. Needs neither Xcode nor Swift. */
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PBXFileReference, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import { parse as parsePlist } from 'plist';
import { z } from 'zod';
import { LANGUAGES } from '../src/domain/language';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const IOS_DIRECTORY = path.join(ROOT_DIRECTORY, 'ios');
const PROJECT_FILE = path.join(
  IOS_DIRECTORY,
  'Hereabouts.xcodeproj/project.pbxproj',
);
const PODS_DIRECTORY = path.join(IOS_DIRECTORY, 'Pods');
const BUILD_INPUT_PATTERN = /\.(swift|m|mm|xcassets|xcstrings|xcprivacy)$/;

const stringUnitSchema = z.object({
  stringUnit: z.object({ value: z.string().min(1) }),
});
const translationSchema = z.union([
  stringUnitSchema,
  z.object({
    variations: z.object({
      plural: z.object({ one: stringUnitSchema, other: stringUnitSchema }),
    }),
  }),
]);
const stringCatalogSchema = z.object({
  strings: z.record(
    z.string(),
    z.object({ localizations: z.record(z.enum(LANGUAGES), translationSchema) }),
  ),
});
const assetSchema = z.object({
  images: z.array(z.object({ filename: z.string() })).default([]),
});
const infoPlistSchema = z.looseObject({
  CFBundleLocalizations: z.array(z.string()),
  UIAppFonts: z.array(z.string()).default([]),
});

const readJson = (file: string): unknown =>
  JSON.parse(readFileSync(file, 'utf8'));

const readPlist = (file: string): unknown =>
  parsePlist(readFileSync(file, 'utf8'));

const findMissing = (
  expected: readonly string[],
  actual: readonly string[],
): string[] => expected.filter(value => !actual.includes(value));

const checkInfoPlist = (file: string, buildInputs: string[]): string[] => {
  const info = infoPlistSchema.parse(readPlist(file));
  const catalog = stringCatalogSchema.parse(
    readJson(path.join(path.dirname(file), 'InfoPlist.xcstrings')),
  );
  const permissionKeys = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );
  const bundledNames = buildInputs.map(input => path.basename(input));
  return [
    ...findMissing(LANGUAGES, info.CFBundleLocalizations).map(
      language => `CFBundleLocalizations lacks ${language}`,
    ),
    ...findMissing(permissionKeys, Object.keys(catalog.strings)).map(
      key => `${key} is not in InfoPlist.xcstrings`,
    ),
    ...findMissing(info.UIAppFonts, bundledNames).map(
      font => `UIAppFonts names ${font}, which the target does not bundle`,
    ),
  ];
};

const checkAssetImages = (file: string): string[] =>
  findMissing(
    assetSchema.parse(readJson(file)).images.map(image => image.filename),
    readdirSync(path.dirname(file)),
  ).map(filename => `image ${filename} does not exist`);

/** Returns the problems of `file`. Throws if it cannot be parsed. */
const checkFile = (file: string, buildInputs: string[]): string[] => {
  if (BUILD_INPUT_PATTERN.test(file) && !buildInputs.includes(file)) {
    return ['is in no build phase of its target'];
  }
  if (path.basename(file) === 'Info.plist') {
    return checkInfoPlist(file, buildInputs);
  }
  if (path.basename(file) === 'Contents.json') {
    return checkAssetImages(file);
  }
  if (file.endsWith('.xcstrings')) {
    stringCatalogSchema.parse(readJson(file));
  }
  if (/\.(entitlements|xcprivacy)$/.test(file)) {
    z.looseObject({}).parse(readPlist(file));
  }
  return [];
};

const describeProblem = (file: string, problem: string): string =>
  `${path.relative(ROOT_DIRECTORY, file)}: ${problem}`;

/** A target's files are in the directory that has the target's name. */
const checkTarget = (target: PBXNativeTarget): string[] => {
  const directory = path.join(IOS_DIRECTORY, target.props.name);
  const buildInputs = target.props.buildPhases
    .flatMap(phase => phase.props.files)
    // A Swift package product has no fileRef.
    .flatMap(buildFile => buildFile.props.fileRef ?? [])
    .filter(PBXFileReference.is)
    .map(reference => reference.getRealPath());

  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map(name => path.join(directory, name))
    .flatMap(file => {
      try {
        return checkFile(file, buildInputs).map(problem =>
          describeProblem(file, problem),
        );
      } catch (error) {
        return describeProblem(
          file,
          error instanceof z.ZodError ? z.prettifyError(error) : String(error),
        );
      }
    });
};

/** Build products and the output of `pod install` are not in the repository. */
const checkFileReferences = (project: XcodeProject): string[] =>
  [...project.values()]
    .filter(PBXFileReference.is)
    .filter(reference => reference.props.sourceTree === '<group>')
    .map(reference => reference.getRealPath())
    .filter(file => !file.startsWith(PODS_DIRECTORY) && !existsSync(file))
    .map(file => describeProblem(file, 'is in the project but does not exist'));

const project = XcodeProject.open(PROJECT_FILE);
const { targets, knownRegions } = project.rootObject.props;
const problems = [
  ...checkFileReferences(project),
  ...findMissing(LANGUAGES, knownRegions).map(language =>
    describeProblem(PROJECT_FILE, `knownRegions lacks ${language}`),
  ),
  ...targets.filter(PBXNativeTarget.is).flatMap(checkTarget),
];

if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
} else {
  console.log(`The Xcode project's ${targets.length} targets are consistent.`);
}
