interface VerticalExtent {
  top: number;
  height: number;
}

/** The offset nearest to `viewport.top` that shows all of `target`, or its bottom if it is taller. */
export function getScrollOffsetToReveal(viewport: VerticalExtent, target: VerticalExtent): number {
  const bottomAlignedOffset = target.top + target.height - viewport.height;
  return Math.max(Math.min(viewport.top, target.top), bottomAlignedOffset);
}
