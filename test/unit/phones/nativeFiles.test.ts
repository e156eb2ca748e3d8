import { XMLValidator } from 'fast-xml-parser';
import { listFiles, readText } from './projectFiles';

const nativePaths = [...listFiles('android'), ...listFiles('ios')];

test('the native projects contain no signing key or provisioning profile', () => {
  const keyPaths = nativePaths.filter(path =>
    /\.(keystore|jks|p8|p12|mobileprovision)$/.test(path),
  );
  expect(keyPaths).toEqual([]);
});

test('every XML document is well-formed', () => {
  const malformedPaths = nativePaths
    .filter(path => /\.(xml|storyboard|xcscheme)$/.test(path))
    .filter(path => XMLValidator.validate(readText(path)) !== true);

  expect(malformedPaths).toEqual([]);
});
