import { basename, dirname, parse } from 'node:path';
import { listFiles, readText } from './projectFiles';

const resourcePaths = listFiles('android/app/src/main/res');
const xmlPaths = listFiles('android/app/src').filter(path => path.endsWith('.xml'));

/** Returns the resources that a file defines, as references such as `@color/app_accent`. */
function readDefinitions(path: string): string[] {
  const [resourceType] = basename(dirname(path)).split('-');
  if (resourceType !== 'values') {
    return [`@${resourceType}/${parse(path).name}`];
  }
  const matches = readText(path).matchAll(/<(bool|color|string|style) name="(.+?)"/g);
  return [...matches].map(([, valueType, name]) => `@${valueType}/${name}`);
}

/** Returns a file's resource references, without AppCompat's, whose names start with `abc_`. */
function readReferences(path: string): string[] {
  return readText(path).match(/@\w+\/(?!abc_)[\w.]+/g) ?? [];
}

test('the defined resources are exactly the referenced resources', () => {
  const definitions = new Set(resourcePaths.flatMap(readDefinitions));
  const references = new Set(xmlPaths.flatMap(readReferences));

  expect(definitions).toEqual(references);
});

test.each([
  ['values', '#F8FAFC'],
  ['values-night', '#0F172A'],
])('the launch background in %s is %s', (directory, expectedColor) => {
  expect(readText(`android/app/src/main/res/${directory}/colors.xml`)).toContain(
    `<color name="app_background">${expectedColor}</color>`,
  );
});
