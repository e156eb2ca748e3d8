import { createAndroidFiles } from './android';
import type { GeneratedFile } from './generatedFile';
import { createIosFiles } from './ios';
import { TILE_CORNER_RADIUS, type Mark } from './mark';
import { createTileSvg } from './svg';

export function createBrandFiles(mark: Mark): GeneratedFile[] {
  return [
    ...createAndroidFiles(mark),
    ...createIosFiles(mark),
    { path: 'dev/public/favicon.svg', content: createTileSvg(mark, TILE_CORNER_RADIUS) },
  ];
}
