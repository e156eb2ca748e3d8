import { readFileSync } from 'node:fs';
import { decode } from 'fast-png';
import { createBrandFiles } from '../../../scripts/icons/brandFiles';
import { MARK_PATH, parseMark } from '../../../scripts/icons/mark';
import { readText, resolveProjectPath } from './projectFiles';

/** Allows for rounding differences in the rasterizer between CPU architectures. */
const CHANNEL_TOLERANCE = 2;

const markSource = readText(MARK_PATH);
const generatedFiles = createBrandFiles(parseMark(markSource));
const pngFiles = generatedFiles.filter(file => file.path.endsWith('.png'));
const textFiles = generatedFiles.filter(file => !file.path.endsWith('.png'));

function getMaxChannelDifference(firstPng: Uint8Array, secondPng: Uint8Array): number {
  const firstChannels = decode(firstPng).data;
  const secondChannels = decode(secondPng).data;
  const differences = Int16Array.from(firstChannels).map(
    (channel, index) => channel - secondChannels[index],
  );
  return Math.max(...[...new Set(differences)].map(Math.abs));
}

describe('the committed output of npm run icons', () => {
  test.each(textFiles)('$path is current', ({ path, content }) => {
    expect(readText(path)).toBe(content);
  });

  test.each(pngFiles)('$path has the current pixels', ({ path, content }) => {
    const committedPng = readFileSync(resolveProjectPath(path));
    const difference = getMaxChannelDifference(committedPng, Buffer.from(content));

    expect(difference).toBeLessThanOrEqual(CHANNEL_TOLERANCE);
  });
});

test('the App Store icon is a 1024 pixel square with no alpha channel', () => {
  const iconPath = resolveProjectPath('ios/Basamak/Images.xcassets/AppIcon.appiconset/AppIcon.png');
  const { width, height, channels } = decode(readFileSync(iconPath));

  expect({ width, height, channels }).toEqual({ width: 1024, height: 1024, channels: 3 });
});

describe('parseMark', () => {
  test('rejects a different viewBox', () => {
    const source = markSource.replace('0 0 1024 1024', '0 0 100 100');
    expect(() => parseMark(source)).toThrow('svg.viewBox');
  });

  test('rejects a step that is not a path', () => {
    const source = markSource.replace('</g>', '<circle r="10" /></g>');
    expect(() => parseMark(source)).toThrow('svg.g.circle');
  });
});
