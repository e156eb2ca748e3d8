import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { compact, sortBy, uniq, uniqBy } from 'lodash-es';
import { createJavaScriptBundle } from '../bundle/metro';

const BUNDLE_DIRECTORY = join('build', 'licenses');
const OUTPUT_PATH = 'src/assets/licenses.json';
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

interface LicenseNotice {
  name: string;
  license: string;
  text: string;
}

const FONT_NOTICES: LicenseNotice[] = [
  { name: 'Inter', license: 'OFL-1.1', text: readLicenseText('src/assets/fonts/OFL.txt') },
  {
    name: 'Material Design Icons',
    license: 'Apache-2.0',
    text: 'Icons by Pictogrammers, under the Apache License 2.0: https://www.apache.org/licenses/LICENSE-2.0',
  },
];

/** Joins hard-wrapped lines, so that each paragraph reflows at the width of a phone. */
function readLicenseText(filePath: string): string {
  const paragraphs = readFileSync(filePath, 'utf8')
    .replace(/-{4,}/g, '')
    .split(/\n\s*\n/);
  return compact(paragraphs.map(paragraph => paragraph.replace(/\s+/g, ' ').trim())).join('\n\n');
}

function readPackageNotice(packageDirectory: string): LicenseNotice {
  const manifest = readFileSync(join(packageDirectory, 'package.json'), 'utf8');
  const { name, license } = JSON.parse(manifest) as Omit<LicenseNotice, 'text'>;
  const fileName = readdirSync(packageDirectory).find(entry => /^licen[sc]e/i.test(entry));
  const text = fileName
    ? readLicenseText(join(packageDirectory, fileName))
    : `${license}: https://spdx.org/licenses/${license}.html`;
  return { name, license, text };
}

mkdirSync(BUNDLE_DIRECTORY, { recursive: true });
const modulePaths = (['android', 'ios'] as const).flatMap(
  platform => createJavaScriptBundle(platform, BUNDLE_DIRECTORY).modulePaths,
);
const packageDirectories = uniq(
  compact(modulePaths.map(path => PACKAGE_DIRECTORY_PATTERN.exec(path)?.[0])),
);
const packageNotices = sortBy(uniqBy(packageDirectories.map(readPackageNotice), 'name'), 'name');

writeFileSync(OUTPUT_PATH, `${JSON.stringify([...FONT_NOTICES, ...packageNotices], null, 2)}\n`);
console.log(`${OUTPUT_PATH}: ${FONT_NOTICES.length} fonts, ${packageNotices.length} packages`);
