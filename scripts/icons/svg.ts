import { MARK_SIZE, type Mark } from './mark';

function createSvg(elements: string[], margin: number): string {
  const size = MARK_SIZE + 2 * margin;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${size} ${size}">`,
    ...elements.map(element => `  ${element}`),
    '</svg>\n',
  ].join('\n');
}

function createStepsElement(mark: Mark, color: string): string {
  return `<path fill="${color}" d="${mark.stepPathData}" />`;
}

/** Draws the steps on the gradient. `cornerRadius` and `margin` are in viewBox units. */
export function createTileSvg(mark: Mark, cornerRadius: number, margin = 0): string {
  return createSvg(
    [
      '<linearGradient id="gradient" x2="1" y2="1">',
      `  <stop offset="0" stop-color="${mark.gradientStartColor}" />`,
      `  <stop offset="1" stop-color="${mark.gradientEndColor}" />`,
      '</linearGradient>',
      `<rect width="${MARK_SIZE}" height="${MARK_SIZE}" rx="${cornerRadius}" fill="url(#gradient)" />`,
      createStepsElement(mark, mark.stepColor),
    ],
    margin,
  );
}

/** Draws the steps in `color` on a transparent background. */
export function createStepsSvg(mark: Mark, color: string): string {
  return createSvg([createStepsElement(mark, color)], 0);
}
