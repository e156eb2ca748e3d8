import packageJson from '../../package.json';
import licenses from '../../src/assets/licenses.json';
import { APP_VERSION } from '../../src/constants/app';

it('displays the version of package.json', () => {
  expect(APP_VERSION).toBe(packageJson.version);
});

it('bundles a licence text for every direct dependency', () => {
  const licensedNames = licenses
    .filter(({ license, text }) => license && text)
    .map(({ name }) => name);

  expect(licensedNames).toEqual(expect.arrayContaining(Object.keys(packageJson.dependencies)));
});
