import { Resvg, type RenderedImage } from '@resvg/resvg-js';
import { encode } from 'fast-png';

const RGB_CHANNEL_COUNT = 3;
const RGBA_CHANNEL_COUNT = 4;

function rasterizeSvg(svg: string, size: number, background?: string): RenderedImage {
  return new Resvg(svg, {
    background,
    fitTo: { mode: 'width', value: size },
    font: { loadSystemFonts: false },
  }).render();
}

export function renderPng(svg: string, size: number): Uint8Array {
  return rasterizeSvg(svg, size).asPng();
}

/** Renders `svg` over black with no alpha channel, which the App Store rejects in an icon. */
export function renderOpaquePng(svg: string, size: number): Uint8Array {
  const { pixels, width, height } = rasterizeSvg(svg, size, 'black');
  const data = pixels.filter((_, index) => index % RGBA_CHANNEL_COUNT < RGB_CHANNEL_COUNT);
  return encode({ width, height, data, channels: RGB_CHANNEL_COUNT });
}
