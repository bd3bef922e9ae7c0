// Generates the app's endpoints, types and input limits from the server's OpenAPI file.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { format, resolveConfig } from 'prettier';
import { parse } from 'yaml';

/**
 * @typedef {object} Schema
 * @property {string} [type]
 * @property {number} [minLength]
 * @property {number} [maxLength]
 * @property {string} [pattern]
 * @property {number} [minItems]
 * @property {number} [maxItems]
 * @property {Record<string, Schema>} [properties]
 */

const CONTRACT_PATH = 'server/api/openapi.yaml';
const EXTENDED_CONTRACT_PATH = '.cache/openapi.json';
const OUTPUT_DIRECTORY = 'src/services/api';
const SOCKET_SCHEMA_NAMES = ['ClientEvents', 'ServerEvents', 'SocketError'];
// No keyboard types NUL, so forms need no rule for it.
const NO_NUL_PATTERN = '^[^\\x00]*$';

const contract = parse(await readFile(CONTRACT_PATH, 'utf8'));
await writeModule('generated.ts', await generateEndpointsSource());
await writeModule('limits.generated.ts', generateLimitsSource(contract.components.schemas));

/** @returns {Promise<string>} */
async function generateEndpointsSource() {
  // The generator emits only the schemas that an operation refers to. A default response refers
  // to the socket schemas without changing the operation's result type.
  const extendedContract = structuredClone(contract);
  const oneOf = SOCKET_SCHEMA_NAMES.map(name => ({ $ref: `#/components/schemas/${name}` }));
  extendedContract.paths['/healthz'].get.responses.default = {
    description: 'Socket payloads.',
    content: { 'application/json': { schema: { oneOf } } },
  };
  await mkdir('.cache', { recursive: true });
  await writeFile(EXTENDED_CONTRACT_PATH, JSON.stringify(extendedContract));

  return String(
    await generateEndpoints({
      schemaFile: EXTENDED_CONTRACT_PATH,
      apiFile: './baseApi',
      apiImport: 'baseApi',
      exportName: 'generatedApi',
      hooks: true,
      tag: true,
      encodePathParams: true,
    }),
  );
}

/**
 * @param {Record<string, Schema>} schemas
 * @returns {string}
 */
function generateLimitsSource(schemas) {
  const textLimits = Object.entries(schemas)
    .filter(([, schema]) => schema.maxLength !== undefined)
    .map(([name, schema]) => formatTextLimit(name, schema));
  const { items, mediaIds } = schemas.SaveEntryRequest.properties ?? {};
  return `
    /** The limits of each input. Lengths count Unicode code points. */
    export const limits = {
      ${textLimits.join(',')},
      ${formatListLimit('entryItems', items)},
      ${formatListLimit('entryMedia', mediaIds)},
    } as const;`;
}

/**
 * @param {string} schemaName
 * @param {Schema} schema
 * @returns {string}
 */
function formatTextLimit(schemaName, { minLength = 0, maxLength, pattern = NO_NUL_PATTERN }) {
  const key = schemaName[0].toLowerCase() + schemaName.slice(1);
  const patternProperty = pattern === NO_NUL_PATTERN ? '' : `pattern: ${new RegExp(pattern)}`;
  return `${key}: { minLength: ${minLength}, maxLength: ${maxLength}, ${patternProperty} }`;
}

/**
 * @param {string} key
 * @param {Schema} schema
 * @returns {string}
 */
function formatListLimit(key, { minItems = 0, maxItems }) {
  return `${key}: { minItems: ${minItems}, maxItems: ${maxItems} }`;
}

/**
 * @param {string} fileName
 * @param {string} source
 * @returns {Promise<void>}
 */
async function writeModule(fileName, source) {
  const filepath = `${OUTPUT_DIRECTORY}/${fileName}`;
  const header = `// Generated from ${CONTRACT_PATH} by \`npm run generate\`. Do not edit.\n`;
  const options = await resolveConfig(filepath);
  await writeFile(filepath, await format(header + source, { ...options, filepath }));
}
