// Fails if an exported bundle contains a module of the development or test directories.
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const FORBIDDEN_SOURCE_PATTERN = /^\/?apps\/mobile\/(dev|test|e2e|benchmarks)\//;
const ENTRY_SOURCE_PATTERN = /^\/?apps\/mobile\/index\.ts$/;

const sources = readdirSync(OUTPUT_DIRECTORY, { recursive: true })
  .filter((fileName) => fileName.endsWith('.map'))
  .flatMap((fileName) => JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName))).sources);

// Without the entry point, the maps are missing or use paths that the other pattern cannot match.
if (!sources.some((source) => ENTRY_SOURCE_PATTERN.test(source))) {
  console.error(`No source map in ${OUTPUT_DIRECTORY} lists apps/mobile/index.ts.`);
  process.exit(1);
}

const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
if (forbiddenSources.length > 0) {
  console.error(`A release bundle contains ${[...new Set(forbiddenSources)].join(', ')}.`);
  process.exit(1);
}
