import { existsSync } from 'node:fs';
import { dependencies } from '../../../package.json';
import { readXmlElements, resolveProjectPath } from './projectFiles';

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const EXTRACTION_RULES = 'android/app/src/main/res/xml/data_extraction_rules.xml';
const LOCALE_CONFIG = 'android/app/src/main/res/xml/locale_config.xml';

const [application] = readXmlElements(MAIN_MANIFEST, 'manifest.application');
const [activity] = readXmlElements(MAIN_MANIFEST, 'manifest.application.activity');

function readPermissions(manifestPath: string): Record<string, string>[] {
  return [
    ...readXmlElements(manifestPath, 'manifest.uses-permission'),
    ...readXmlElements(manifestPath, 'manifest.uses-permission-sdk-23'),
  ];
}

function readRuleDomains(rulePath: string): string[] {
  const rules = readXmlElements(EXTRACTION_RULES, `data-extraction-rules.${rulePath}`);
  return rules.map(rule => rule.domain);
}

describe('permissions', () => {
  const libraryManifests = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(path => existsSync(resolveProjectPath(path)))
    .concat('node_modules/react-native/ReactAndroid/src/main/AndroidManifest.xml');

  test('the main manifest requests none', () => {
    expect(readPermissions(MAIN_MANIFEST)).toEqual([]);
  });

  test('the debug manifest requests only INTERNET', () => {
    expect(readPermissions('android/app/src/debug/AndroidManifest.xml')).toEqual([
      { 'android:name': 'android.permission.INTERNET' },
    ]);
  });

  test('the release manifest removes INTERNET from the merged manifest', () => {
    expect(readPermissions('android/app/src/release/AndroidManifest.xml')).toEqual([
      { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' },
    ]);
  });

  test.each(libraryManifests)('%s requests none', manifestPath => {
    expect(readPermissions(manifestPath)).toEqual([]);
  });
});

describe('backup', () => {
  test('the manifest disables backup and references the extraction rules', () => {
    expect(application).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test('cloud backup excludes the app storage', () => {
    const expectedDomains = ['root', 'file', 'database', 'sharedpref', 'external'];
    expect(readRuleDomains('cloud-backup.exclude')).toEqual(expectedDomains);
  });

  test('a device transfer includes the database', () => {
    expect(readRuleDomains('device-transfer.include')).toEqual(['database']);
  });
});

test('Turkish and English are declared', () => {
  const locales = readXmlElements(LOCALE_CONFIG, 'locale-config.locale');

  expect(application['android:localeConfig']).toBe('@xml/locale_config');
  expect(locales.map(locale => locale['android:name'])).toEqual(['tr', 'en']);
});

test('predictive back is disabled for React Navigation', () => {
  expect(application['android:enableOnBackInvokedCallback']).toBe('false');
});

test('the activity is locked to portrait', () => {
  expect(activity['android:screenOrientation']).toBe('portrait');
});
