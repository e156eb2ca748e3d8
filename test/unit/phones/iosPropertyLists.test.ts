import { basename } from 'node:path';
import { parse } from 'plist';
import { listFiles, readText } from './projectFiles';

const infoPlist = parse(readText('ios/Basamak/Info.plist'));
const privacyManifest = parse(readText('ios/Basamak/PrivacyInfo.xcprivacy'));

describe('Info.plist', () => {
  test('has no usage description', () => {
    expect(Object.keys(infoPlist).filter(key => key.includes('UsageDescription'))).toEqual([]);
  });

  test('excludes AsyncStorage from backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('declares Turkish and English', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(['tr', 'en']);
  });

  test('supports only portrait', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
  });

  test('registers the text fonts and the icon font', () => {
    const expectedFonts = [
      ...listFiles('src/assets/fonts'),
      ...listFiles('node_modules/@react-native-vector-icons/material-design-icons/fonts'),
    ]
      .filter(path => path.endsWith('.ttf'))
      .map(path => basename(path));

    expect(new Set(infoPlist.UIAppFonts)).toEqual(new Set(expectedFonts));
  });

  test('adopts the scene life cycle', () => {
    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [
        { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
      ],
    });
  });
});

describe('the privacy manifest', () => {
  test('declares no collected data', () => {
    expect(privacyManifest.NSPrivacyCollectedDataTypes).toEqual([]);
  });

  test('declares no tracking', () => {
    expect(privacyManifest.NSPrivacyTracking).toBe(false);
  });
});
