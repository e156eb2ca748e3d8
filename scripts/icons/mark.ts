import { XMLParser } from 'fast-xml-parser';
import * as v from 'valibot';

export const MARK_PATH = 'src/assets/brand/mark.svg';

/** Side length of the mark's square viewBox. */
export const MARK_SIZE = 1024;

/** Corner radius of the mark as a rounded tile, in viewBox units. */
export const TILE_CORNER_RADIUS = 230;

export interface Mark {
  /** The gradient runs from the top left corner to the bottom right corner. */
  gradientStartColor: string;
  gradientEndColor: string;
  stepColor: string;
  stepPathData: string;
}

const colorSchema = v.pipe(v.string(), v.hexColor());
const stopSchema = v.object({ 'stop-color': colorSchema });
const documentSchema = v.object({
  svg: v.object({
    viewBox: v.literal(`0 0 ${MARK_SIZE} ${MARK_SIZE}`),
    linearGradient: v.object({ stop: v.strictTuple([stopSchema, stopSchema]) }),
    g: v.strictObject({ fill: colorSchema, path: v.array(v.strictObject({ d: v.string() })) }),
  }),
});

export function parseMark(svgSource: string): Mark {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: name => name === 'path',
  });
  const result = v.safeParse(documentSchema, parser.parse(svgSource));
  if (!result.success) {
    throw new Error(`${MARK_PATH} has an unsupported structure:\n${v.summarize(result.issues)}`);
  }

  const { linearGradient, g: stepGroup } = result.output.svg;
  return {
    gradientStartColor: linearGradient.stop[0]['stop-color'],
    gradientEndColor: linearGradient.stop[1]['stop-color'],
    stepColor: stepGroup.fill,
    stepPathData: stepGroup.path.map(path => path.d).join(' '),
  };
}
