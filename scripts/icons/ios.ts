import type { GeneratedFile } from './generatedFile';
import { TILE_CORNER_RADIUS, type Mark } from './mark';
import { LAUNCH_MARK_SIZE, NATIVE_COLORS, type ColorRole } from './nativeTheme';
import { renderOpaquePng, renderPng } from './png';
import { createStepsSvg, createTileSvg } from './svg';

const CATALOG_DIRECTORY = 'ios/Basamak/Images.xcassets';
const APP_ICON_SIZE = 1024;
const SCREEN_SCALES = [1, 2, 3];
const DARK_APPEARANCE = { appearances: [{ appearance: 'luminosity', value: 'dark' }] };
const TINTED_APPEARANCE = { appearances: [{ appearance: 'luminosity', value: 'tinted' }] };

interface CatalogImage {
  filename: string;
  png: Uint8Array;
  /** The image's other keys in Contents.json. */
  attributes: object;
}

function createContentsFile(setName: string, contents: object): GeneratedFile {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
  return { path: `${CATALOG_DIRECTORY}/${setName}/Contents.json`, content: `${json}\n` };
}

function createImageSet(setName: string, images: CatalogImage[]): GeneratedFile[] {
  const entries = images.map(({ filename, attributes }) => ({ filename, ...attributes }));
  const pngFiles = images.map(({ filename, png }) => ({
    path: `${CATALOG_DIRECTORY}/${setName}/${filename}`,
    content: png,
  }));
  return [createContentsFile(setName, { images: entries }), ...pngFiles];
}

/** iOS rounds the corners, and draws its own background behind the dark and tinted variants. */
function createAppIconImages(mark: Mark): CatalogImage[] {
  const size = `${APP_ICON_SIZE}x${APP_ICON_SIZE}`;
  const attributes = { idiom: 'universal', platform: 'ios', size };
  return [
    {
      filename: 'AppIcon.png',
      png: renderOpaquePng(createTileSvg(mark, 0), APP_ICON_SIZE),
      attributes,
    },
    {
      filename: 'AppIcon-dark.png',
      png: renderPng(createStepsSvg(mark, NATIVE_COLORS.dark.accent), APP_ICON_SIZE),
      attributes: { ...attributes, ...DARK_APPEARANCE },
    },
    {
      filename: 'AppIcon-tinted.png',
      png: renderOpaquePng(createStepsSvg(mark, 'white'), APP_ICON_SIZE),
      attributes: { ...attributes, ...TINTED_APPEARANCE },
    },
  ];
}

function createLaunchImages(mark: Mark): CatalogImage[] {
  const svg = createTileSvg(mark, TILE_CORNER_RADIUS);
  return SCREEN_SCALES.map(scale => ({
    filename: `LaunchMark@${scale}x.png`,
    png: renderPng(svg, LAUNCH_MARK_SIZE * scale),
    attributes: { idiom: 'universal', scale: `${scale}x` },
  }));
}

function createColorEntry(hexColor: string): object {
  const components = {
    red: `0x${hexColor.slice(1, 3)}`,
    green: `0x${hexColor.slice(3, 5)}`,
    blue: `0x${hexColor.slice(5, 7)}`,
    alpha: '1.000',
  };
  return { idiom: 'universal', color: { 'color-space': 'srgb', components } };
}

function createColorSet(setName: string, role: ColorRole): GeneratedFile {
  return createContentsFile(setName, {
    colors: [
      createColorEntry(NATIVE_COLORS.light[role]),
      { ...createColorEntry(NATIVE_COLORS.dark[role]), ...DARK_APPEARANCE },
    ],
  });
}

export function createIosFiles(mark: Mark): GeneratedFile[] {
  return [
    ...createImageSet('AppIcon.appiconset', createAppIconImages(mark)),
    ...createImageSet('LaunchMark.imageset', createLaunchImages(mark)),
    createColorSet('AccentColor.colorset', 'accent'),
    createColorSet('AppBackground.colorset', 'background'),
  ];
}
