import { name as componentName } from '../../../app.json';
import { version } from '../../../package.json';
import { readText } from './projectFiles';

const buildScript = readText('android/app/build.gradle');
const gradleProperties = readText('android/gradle.properties');
const mainActivity = readText('android/app/src/main/java/com/basamak/app/MainActivity.kt');

test('the application id is com.basamak.app', () => {
  expect(buildScript).toContain('applicationId "com.basamak.app"');
});

test('versionName equals the package version', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});

test('the build copies the fonts from src/assets into the assets', () => {
  expect(buildScript).toContain('from rootProject.file("../src/assets/fonts")');
  expect(buildScript).toContain('main.assets.srcDir fontAssetsDirectory');
});

test('edge-to-edge is enabled', () => {
  expect(gradleProperties).toMatch(/^edgeToEdgeEnabled=true$/m);
});

describe('release signing', () => {
  test.each(['storeFile', 'storePassword', 'keyAlias', 'keyPassword'])(
    '%s comes only from a Gradle property',
    setting => {
      const lines = buildScript.split('\n').filter(line => line.includes(setting));
      expect(lines).toEqual([expect.stringContaining('project.property("BASAMAK_UPLOAD_')]);
    },
  );

  test('the repository sets no signing property', () => {
    expect(gradleProperties).not.toContain('BASAMAK_UPLOAD_');
  });

  test('the debug key is not a fallback', () => {
    expect(buildScript).not.toContain('signingConfigs.debug');
  });
});

describe('MainActivity', () => {
  test('starts the registered component', () => {
    expect(mainActivity).toContain(`getMainComponentName(): String = "${componentName}"`);
  });

  test.each(['installSplashScreen()', 'fragmentFactory = RNScreensFragmentFactory()'])(
    'runs %s before super.onCreate',
    statement => {
      const [codeBeforeSuperCall] = mainActivity.split('super.onCreate(');
      expect(codeBeforeSuperCall).toContain(statement);
    },
  );
});
