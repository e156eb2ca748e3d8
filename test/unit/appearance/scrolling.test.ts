import { getScrollOffsetToReveal } from '../../../src/utils/scrolling';

describe('getScrollOffsetToReveal', () => {
  it.each([
    ['keeps the offset for a visible target', { top: 150, height: 50 }, 100],
    ['aligns a target above the viewport to the top', { top: 20, height: 50 }, 20],
    ['aligns a target below the viewport to the bottom', { top: 400, height: 50 }, 250],
    ['shows the bottom of a target taller than the viewport', { top: 0, height: 500 }, 300],
  ])('%s', (_name, target, expectedOffset) => {
    expect(getScrollOffsetToReveal({ top: 100, height: 200 }, target)).toBe(expectedOffset);
  });
});
