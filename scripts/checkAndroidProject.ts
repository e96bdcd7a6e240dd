/** Checks the Android apps' XML, references and translations. Needs neither the Android SDK nor a JVM. */
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DOMParser, onWarningStopParsing, type Element } from '@xmldom/xmldom';
import { LANGUAGES } from '../src/domain/language';

const ANDROID_DIRECTORY = path.resolve(__dirname, '../android');
const MODULES = ['app', 'wear'];
const DEFAULT_LANGUAGE = 'en';
const XML_REFERENCE_PATTERN = /(?<=[">])@(\w+)\/([\w.]+)/g;
const KOTLIN_REFERENCE_PATTERN = /(?<![\w.])R\.(\w+)\.(\w+)/g;
const COMPONENT_TAGS = ['application', 'activity', 'service'];

interface Resource {
  /** The type and name, such as `string/app_name`. */
  id: string;
  /** The directory's name, such as `values-de`. */
  directoryName: string;
  /** The defining element, for a resource in a `values` directory. */
  element?: Element;
}

const readText = (file: string): string => readFileSync(file, 'utf8');

const listFiles = (directory: string, extension: string): string[] =>
  readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(name => name.endsWith(extension))
    .map(name => path.join(directory, name));

/** Returns the elements of `file` that have `tagName`. Throws if the XML is not well-formed. */
const readElements = (file: string, tagName: string): Element[] => {
  try {
    const parser = new DOMParser({ onError: onWarningStopParsing });
    const document = parser.parseFromString(readText(file), 'text/xml');
    return [...document.getElementsByTagName(tagName)];
  } catch (error) {
    throw new Error(`${file} is not well-formed XML`, { cause: error });
  }
};

const readResources = (file: string): Resource[] => {
  const directoryName = path.basename(path.dirname(file));
  const directoryType = directoryName.replace(/-.*/, '');
  const elements = readElements(file, '*');
  if (directoryType !== 'values') {
    return [{ id: `${directoryType}/${path.parse(file).name}`, directoryName }];
  }
  return elements
    .filter(element => element.parentNode?.nodeName === 'resources')
    .map(element => ({
      id: `${element.tagName}/${element.getAttribute('name')}`,
      directoryName,
      element,
    }));
};

const checkReferences = (
  file: string,
  pattern: RegExp,
  resources: Resource[],
): string[] =>
  [...readText(file).matchAll(pattern)]
    .map(([, type, name]) => `${type}/${name}`)
    .filter(id => !resources.some(resource => resource.id === id))
    .map(id => `${path.basename(file)} refers to ${id}, which does not exist`);

const isTranslatable = ({ id, element }: Resource): boolean =>
  /^(string|plurals)\//.test(id) &&
  element?.getAttribute('translatable') !== 'false';

/** Returns the plural quantities and format specifiers, which every translation must keep. */
const describeFormat = ({ element }: Resource): string =>
  String(element)
    .match(/quantity="\w+"|%[\d$]*[a-z]/g)
    ?.sort()
    .join(' ') ?? '';

const checkTranslations = (original: Resource, texts: Resource[]): string[] =>
  LANGUAGES.flatMap(language => {
    const directoryName =
      language === DEFAULT_LANGUAGE ? 'values' : `values-${language}`;
    const translation = texts.find(
      text => text.id === original.id && text.directoryName === directoryName,
    );
    const content = translation?.element?.textContent?.trim();
    if (!translation || !content) {
      return `${directoryName} lacks ${original.id}`;
    }
    if (/(?<!\\)'/.test(content)) {
      return `${original.id} has an unescaped apostrophe in ${directoryName}`;
    }
    return describeFormat(translation) === describeFormat(original)
      ? []
      : `${original.id} has different placeholders or quantities across languages`;
  });

const checkLocaleConfig = (file: string): string[] => {
  const locales = readElements(file, 'locale').map(element =>
    element.getAttribute('android:name'),
  );
  return LANGUAGES.filter(language => !locales.includes(language)).map(
    language => `${path.basename(file)} lacks ${language}`,
  );
};

/** Returns the qualified names of the classes that the manifest and the shortcuts name. */
const readClassNames = (xmlFile: string, namespace: string): string[] =>
  readElements(xmlFile, '*')
    .flatMap(
      element =>
        element.getAttribute(
          COMPONENT_TAGS.includes(element.tagName)
            ? 'android:name'
            : 'android:targetClass',
        ) ?? [],
    )
    .map(name => (name.startsWith('.') ? namespace + name : name));

const hasClass = (sourceDirectory: string, className: string): boolean => {
  const segments = className.split('.');
  const file = `${path.join(sourceDirectory, 'kotlin', ...segments)}.kt`;
  const declarationPattern = new RegExp(
    `^package ${segments.slice(0, -1).join('\\.')}$.*^class ${segments.at(-1)}\\b`,
    'ms',
  );
  return existsSync(file) && declarationPattern.test(readText(file));
};

const readNamespace = (moduleName: string): string => {
  const buildFile = path.join(ANDROID_DIRECTORY, moduleName, 'build.gradle');
  const namespace = readText(buildFile).match(/namespace[ =]+"(.+)"/)?.[1];
  if (!namespace) {
    throw new Error(`${buildFile} sets no namespace`);
  }
  return namespace;
};

const checkModule = (moduleName: string): string[] => {
  const sourceDirectory = path.join(ANDROID_DIRECTORY, moduleName, 'src/main');
  const resourceFiles = [
    ...listFiles(path.join(sourceDirectory, 'res'), '.xml'),
    ...listFiles(path.join(ANDROID_DIRECTORY, 'shared/res'), '.xml'),
  ];
  const manifestFile = path.join(sourceDirectory, 'AndroidManifest.xml');
  const xmlFiles = [manifestFile, ...resourceFiles];
  const resources = resourceFiles.flatMap(readResources);
  const texts = resources.filter(isTranslatable);
  const namespace = readNamespace(moduleName);

  return [
    ...xmlFiles.flatMap(file =>
      checkReferences(file, XML_REFERENCE_PATTERN, resources),
    ),
    ...listFiles(sourceDirectory, '.kt').flatMap(file =>
      checkReferences(file, KOTLIN_REFERENCE_PATTERN, resources),
    ),
    ...xmlFiles
      .flatMap(file => readClassNames(file, namespace))
      .filter(className => !hasClass(sourceDirectory, className))
      .map(className => `class ${className} does not exist`),
    ...texts.flatMap(text => checkTranslations(text, texts)),
    ...resourceFiles
      .filter(file => path.basename(file) === 'locale_config.xml')
      .flatMap(checkLocaleConfig),
  ].map(problem => `android/${moduleName}: ${problem}`);
};

const problems = new Set(MODULES.flatMap(checkModule));

if (problems.size > 0) {
  console.error([...problems].join('\n'));
  process.exitCode = 1;
} else {
  console.log(`The ${MODULES.length} Android apps are consistent.`);
}
