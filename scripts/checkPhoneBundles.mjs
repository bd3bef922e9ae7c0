// Checks that both release bundles hold no development code and compile to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

const OUTPUT_DIRECTORY = '.cache/bundles';
const DEVELOPMENT_PATH_PATTERN = /^(dev|test|e2e|node_modules\/react-native-web)\//;
const HOST_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER_PATH = `node_modules/hermes-compiler/hermesc/${HOST_DIRECTORY}/hermesc`;
// As in Gradle's release build, where the source map keeps debug data out of the bytecode.
const HERMES_FLAGS = ['-O', '-w', '-emit-binary', '-output-source-map'];

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  const sourceMapPath = `${bundlePath}.map`;
  runCommand('npx', [
    'react-native',
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  assertNoDevelopmentCode(sourceMapPath);
  runCommand(HERMES_COMPILER_PATH, [...HERMES_FLAGS, '-out', bytecodePath, bundlePath]);
  console.log(
    `${platform}: JavaScript ${formatFileSize(bundlePath)}, Hermes bytecode ${formatFileSize(bytecodePath)}`,
  );
}

/**
 * @param {string} executable
 * @param {string[]} args
 * @returns {void}
 */
function runCommand(executable, args) {
  execFileSync(executable, args, { stdio: ['ignore', 'ignore', 'inherit'] });
}

/**
 * @param {string} sourceMapPath
 * @returns {void}
 */
function assertNoDevelopmentCode(sourceMapPath) {
  /** @type {{ sources: string[] }} */
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentPaths = sources
    .map(source => relative('.', source))
    .filter(path => DEVELOPMENT_PATH_PATTERN.test(path));
  if (developmentPaths.length > 0) {
    throw new Error(`${sourceMapPath} lists development code: ${developmentPaths.join(', ')}`);
  }
}

/**
 * @param {string} path
 * @returns {string}
 */
function formatFileSize(path) {
  return `${(statSync(path).size / 1e6).toFixed(2)} MB`;
}
