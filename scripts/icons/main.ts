import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { createBrandFiles } from './brandFiles';
import { MARK_PATH, parseMark } from './mark';

const files = createBrandFiles(parseMark(readFileSync(MARK_PATH, 'utf8')));
for (const { path, content } of files) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}
console.log(`Generated ${files.length} files from ${MARK_PATH}.`);
