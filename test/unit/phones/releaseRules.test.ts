import { findViolations } from '../../../scripts/bundle/releaseRules';

test('bytecode at the size limit is accepted', () => {
  expect(findViolations({ bytecodeBytes: 7_000_000, modulePaths: ['App.tsx'] })).toEqual([]);
});

test('bytecode above the size limit is rejected', () => {
  expect(findViolations({ bytecodeBytes: 7_000_001, modulePaths: ['App.tsx'] })).toEqual([
    'The bytecode has 7000001 bytes; the limit is 7000000.',
  ]);
});

test.each(['dev/share.ts', 'test/fixtures/dataset.json', 'scripts/data/main.ts'])(
  'the development module %s is rejected',
  modulePath => {
    expect(findViolations({ bytecodeBytes: 1, modulePaths: ['App.tsx', modulePath] })).toEqual([
      `The bundle contains the development module ${modulePath}.`,
    ]);
  },
);

test.each(['node_modules/library/scripts/index.js', 'device.ts'])(
  'the module %s is accepted despite its similar path',
  modulePath => {
    expect(findViolations({ bytecodeBytes: 1, modulePaths: [modulePath] })).toEqual([]);
  },
);
