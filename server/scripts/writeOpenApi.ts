import { readFile, writeFile } from 'node:fs/promises';
import { buildOpenApi } from './buildOpenApi';

const outputFile = new URL('../openapi.json', import.meta.url);
const json = `${JSON.stringify(buildOpenApi(), null, 2)}\n`;

if (!process.argv.includes('--check')) {
  await writeFile(outputFile, json);
} else if ((await readFile(outputFile, 'utf8')) !== json) {
  console.error('openapi.json is stale. Run "npm --prefix server run generate:openapi".');
  process.exitCode = 1;
}
