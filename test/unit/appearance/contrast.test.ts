import { COLOR_SCHEMES, TONES, type ColorRole } from '../../../src/constants/colors';

type ColorPair = [text: ColorRole, background: ColorRole];

const MIN_CONTRAST = 4.5;
const PAGE_TEXT_ROLES: ColorRole[] = [
  'text',
  'muted',
  'primary',
  'positive',
  'caution',
  'negative',
];
const { hero: heroTone, ...opaqueTones } = TONES;
const OPAQUE_PAIRS: ColorPair[] = [
  ...PAGE_TEXT_ROLES.flatMap((role): ColorPair[] => [
    [role, 'background'],
    [role, 'surface'],
  ]),
  ...Object.values(opaqueTones).map((tone): ColorPair => [tone.foreground, tone.background]),
  ['text', 'primaryTint'],
  ['text', 'negativeTint'],
  ['text', 'neutralTint'],
  ['onPrimary', 'primary'],
  ['onHero', 'heroStart'],
  ['onHero', 'heroEnd'],
  ['onFloating', 'floating'],
  ['floatingAction', 'floating'],
];

/** Red, green, blue and, if present, alpha, each from 0 to 1. */
function parseChannels(hexColor: string) {
  return hexColor.match(/\w\w/g)!.map(digits => parseInt(digits, 16) / 255);
}

function blendColors(translucentColor: string, baseColor: string) {
  const channels = parseChannels(translucentColor);
  const alpha = channels[3];
  return parseChannels(baseColor).map(
    (base, index) => channels[index] * alpha + base * (1 - alpha),
  );
}

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(channels: number[]) {
  const [red, green, blue] = channels.map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor: string, backgroundChannels: number[]) {
  const luminances = [parseChannels(textColor), backgroundChannels].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('measures the known contrast of #767676 on white', () => {
  expect(getContrast('#767676', parseChannels('#FFFFFF'))).toBeCloseTo(4.54, 2);
});

describe.each(Object.entries(COLOR_SCHEMES))('the %s theme', (_scheme, colors) => {
  it.each(OPAQUE_PAIRS)('has enough contrast for %s on %s', (text, background) => {
    expect(getContrast(colors[text], parseChannels(colors[background]))).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });

  it.each(['heroStart', 'heroEnd'] as const)(
    'has enough contrast on the translucent tint over %s',
    base => {
      const background = blendColors(colors[heroTone.background], colors[base]);

      expect(getContrast(colors[heroTone.foreground], background)).toBeGreaterThanOrEqual(
        MIN_CONTRAST,
      );
    },
  );
});
