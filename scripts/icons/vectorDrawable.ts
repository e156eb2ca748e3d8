import { MARK_SIZE, TILE_CORNER_RADIUS, type Mark } from './mark';
import { LAUNCH_MARK_SIZE } from './nativeTheme';

/** A launcher shows the central 72 dp of an adaptive icon's 108 dp layers. */
const ADAPTIVE_CANVAS_DP = 108;
/** Keeps the steps inside the safe zone, a circle of 66 dp that no launcher mask cuts. */
const ADAPTIVE_MARK_DP = 64;
/** The splash screen API shows the central circle of 192 dp of a 288 dp icon. */
const LAUNCH_CANVAS_DP = 288;

/** Returns the margin, in viewBox units, around a mark of `markDp` centered in `canvasDp`. */
function getMargin(canvasDp: number, markDp: number): number {
  return Math.round((MARK_SIZE * (canvasDp / markDp - 1)) / 2);
}

function createVector(paths: string[], canvasDp: number, markDp: number): string {
  const margin = getMargin(canvasDp, markDp);
  const viewportSize = MARK_SIZE + 2 * margin;
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="${canvasDp}dp"
    android:height="${canvasDp}dp"
    android:viewportWidth="${viewportSize}"
    android:viewportHeight="${viewportSize}">
    <group android:translateX="${margin}" android:translateY="${margin}">
${paths.join('\n')}
    </group>
</vector>`;
}

function createStepsPath(mark: Mark): string {
  return `        <path android:fillColor="${mark.stepColor}" android:pathData="${mark.stepPathData}" />`;
}

function createGradientPath(mark: Mark, pathData: string): string {
  return `        <path android:pathData="${pathData}">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:type="linear"
                    android:startColor="${mark.gradientStartColor}"
                    android:startX="0"
                    android:startY="0"
                    android:endColor="${mark.gradientEndColor}"
                    android:endX="${MARK_SIZE}"
                    android:endY="${MARK_SIZE}" />
            </aapt:attr>
        </path>`;
}

function createTilePathData(): string {
  const radius = TILE_CORNER_RADIUS;
  const edgeLength = MARK_SIZE - 2 * radius;
  const arc = `a${radius},${radius} 0 0 1`;
  return [
    `M${radius},0`,
    `h${edgeLength} ${arc} ${radius},${radius}`,
    `v${edgeLength} ${arc} ${-radius},${radius}`,
    `h${-edgeLength} ${arc} ${-radius},${-radius}`,
    `v${-edgeLength} ${arc} ${radius},${-radius}`,
    'z',
  ].join(' ');
}

export function createForegroundDrawable(mark: Mark): string {
  return createVector([createStepsPath(mark)], ADAPTIVE_CANVAS_DP, ADAPTIVE_MARK_DP);
}

export function createBackgroundDrawable(mark: Mark): string {
  const start = -getMargin(ADAPTIVE_CANVAS_DP, ADAPTIVE_MARK_DP);
  const end = MARK_SIZE - start;
  const canvasPath = createGradientPath(mark, `M${start},${start} H${end} V${end} H${start} z`);
  return createVector([canvasPath], ADAPTIVE_CANVAS_DP, ADAPTIVE_MARK_DP);
}

export function createLaunchDrawable(mark: Mark): string {
  const paths = [createGradientPath(mark, createTilePathData()), createStepsPath(mark)];
  return createVector(paths, LAUNCH_CANVAS_DP, LAUNCH_MARK_SIZE);
}
