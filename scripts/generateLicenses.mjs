// Collects the license of each asset and library in the app, for the Licenses screen.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { format, resolveConfig } from 'prettier';

/** @typedef {{ name: string, license: string, text: string }} Notice */

const LICENSE_DIRECTORY = 'src/assets/licenses';
const OUTPUT_PATH = `${LICENSE_DIRECTORY}/notices.generated.json`;

const ASSETS = [
  { name: 'Pretendard', license: 'OFL-1.1', fileName: 'Pretendard.txt' },
  { name: 'Twemoji', license: 'CC-BY-4.0', fileName: 'Twemoji.txt' },
  { name: 'Material Design Icons', license: 'Apache-2.0', fileName: 'MaterialDesignIcons.txt' },
];

// Libraries list these as dependencies, but they run only while the app is built.
const BUILD_TOOL_PATTERNS = [
  /^(@babel\/(?!runtime)|babel-plugin-|@expo\/|@types\/|metro-source-map)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@sentry\/(bundler-plugins|cli|expo-upload-sourcemaps)$/,
  /^(commander|fast-glob|find-up|hermes-compiler|node-html-parser|plist|prettier|sharp|tinyglobby|xml-formatter|yargs)$/,
];

/**
 * Most licenses share their paragraphs, so each is stored once and referred to by index.
 * @type {string[]}
 */
const paragraphs = [];
/** @type {Map<string, Notice>} */
const librariesByName = new Map();
collectDependencies('.');

const assets = ASSETS.map(({ fileName, ...asset }) =>
  indexParagraphs({ ...asset, text: readFileSync(join(LICENSE_DIRECTORY, fileName), 'utf8') }),
);
const libraries = [...librariesByName.values()]
  .sort((first, second) => (first.name < second.name ? -1 : 1))
  .map(indexParagraphs);
const formatOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
writeFileSync(
  OUTPUT_PATH,
  await format(JSON.stringify({ assets, libraries, paragraphs }), formatOptions),
);

/**
 * @param {string} packageDirectory
 * @returns {void}
 */
function collectDependencies(packageDirectory) {
  for (const name of Object.keys(readManifest(packageDirectory).dependencies ?? {})) {
    if (!librariesByName.has(name) && !BUILD_TOOL_PATTERNS.some(pattern => pattern.test(name))) {
      const directory = findPackageDirectory(name, packageDirectory);
      librariesByName.set(name, readNotice(name, directory));
      collectDependencies(directory);
    }
  }
}

/**
 * @param {string} name
 * @param {string} startDirectory
 * @returns {string}
 */
function findPackageDirectory(name, startDirectory) {
  const directory = join(startDirectory, 'node_modules', name);
  return existsSync(directory) || startDirectory === '.'
    ? directory
    : findPackageDirectory(name, dirname(startDirectory));
}

/**
 * @param {string} directory
 * @returns {{ license?: string, dependencies?: Record<string, string> }}
 */
function readManifest(directory) {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

/**
 * @param {string} name
 * @param {string} directory
 * @returns {Notice}
 */
function readNotice(name, directory) {
  const { license = 'See text' } = readManifest(directory);
  const text = readdirSync(directory)
    .filter(fileName => /^(licen[cs]e|notice)/i.test(fileName))
    .sort()
    .map(fileName => readFileSync(join(directory, fileName), 'utf8'))
    .join('\n\n');
  return { name, license, text: text || `${name} is published under the ${license} license.` };
}

/**
 * @param {Notice} notice
 * @returns {{ name: string, license: string, paragraphIndexes: number[] }}
 */
function indexParagraphs({ name, license, text }) {
  const paragraphIndexes = text
    .trim()
    .split(/\n\s*\n/)
    .map(block => {
      const paragraph = block
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim();
      if (!paragraphs.includes(paragraph)) {
        paragraphs.push(paragraph);
      }
      return paragraphs.indexOf(paragraph);
    });
  return { name, license, paragraphIndexes };
}
