import { basename } from 'node:path';
import { name as componentName } from '../../../app.json';
import { version } from '../../../package.json';
import { listFiles, readText, readXmlElements } from './projectFiles';

const project = readText('ios/Basamak.xcodeproj/project.pbxproj');

function getBuildPhaseFiles(phase: 'Resources' | 'Sources'): string[] {
  const listItemPattern = new RegExp(`/\\* (\\S+) in ${phase} \\*/,`, 'g');
  return [...project.matchAll(listItemPattern)].map(([, fileName]) => fileName);
}

/** Returns the setting's value in each build configuration that defines it. */
function getBuildSettingValues(setting: string): string[] {
  return [...project.matchAll(new RegExp(`\\b${setting} = (.+);`, 'g'))].map(([, value]) => value);
}

function listFileNames(directory: string, extension: string): string[] {
  return listFiles(directory)
    .filter(path => path.endsWith(extension))
    .map(path => basename(path));
}

test.each([
  'PrivacyInfo.xcprivacy',
  'LaunchScreen.storyboard',
  'Images.xcassets',
  ...listFileNames('src/assets/fonts', '.ttf'),
])('%s is in the Resources build phase', fileName => {
  expect(getBuildPhaseFiles('Resources')).toContain(fileName);
});

test('the Sources build phase lists exactly the Swift files', () => {
  const expectedFiles = listFileNames('ios/Basamak', '.swift');
  expect(new Set(getBuildPhaseFiles('Sources'))).toEqual(new Set(expectedFiles));
});

test.each([
  ['PRODUCT_BUNDLE_IDENTIFIER', 'com.basamak.app'],
  ['MARKETING_VERSION', version],
  ['TARGETED_DEVICE_FAMILY', '1'],
])('%s is %s in Debug and Release', (setting, expectedValue) => {
  expect(getBuildSettingValues(setting)).toEqual([expectedValue, expectedValue]);
});

test('the scene starts the registered component', () => {
  expect(readText('ios/Basamak/SceneDelegate.swift')).toContain(
    `withModuleName: "${componentName}"`,
  );
});

test.each([
  ['image', 'imageset'],
  ['namedColor', 'colorset'],
])("the launch screen's %s is in the asset catalog", (tagName, setExtension) => {
  const storyboardPath = 'ios/Basamak/LaunchScreen.storyboard';
  const [{ name }] = readXmlElements(storyboardPath, `document.resources.${tagName}`);

  expect(listFiles('ios/Basamak/Images.xcassets')).toContain(
    `ios/Basamak/Images.xcassets/${name}.${setExtension}/Contents.json`,
  );
});

test('the Xcode build emits a source map, as npm run bundle assumes', () => {
  expect(readText('ios/.xcode.env')).toMatch(/^export SOURCEMAP_FILE=/m);
});
