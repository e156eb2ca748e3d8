import { readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { XMLParser } from 'fast-xml-parser';

const PROJECT_ROOT = resolve(__dirname, '../../..');
const IGNORED_NAMES = ['build', '.DS_Store', '.cxx', '.gradle', '.idea', '.kotlin', 'Pods'];

type XmlAttributes = Record<string, string>;

export function resolveProjectPath(path: string): string {
  return resolve(PROJECT_ROOT, path);
}

export function readText(path: string): string {
  return readFileSync(resolveProjectPath(path), 'utf8');
}

/** Lists the files under `directory` recursively, without native build output. */
export function listFiles(directory: string): string[] {
  return readdirSync(resolveProjectPath(directory), { withFileTypes: true })
    .filter(entry => !IGNORED_NAMES.includes(entry.name))
    .flatMap(entry => {
      const path = `${directory}/${entry.name}`;
      return entry.isDirectory() ? listFiles(path) : [path];
    });
}

/** Returns the attributes of each element at `elementPath`, such as `manifest.application`. */
export function readXmlElements(path: string, elementPath: string): XmlAttributes[] {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  let elements = [parser.parse(readText(path))];
  for (const tagName of elementPath.split('.')) {
    elements = elements.flatMap(element => element[tagName] ?? []);
  }
  return elements;
}
