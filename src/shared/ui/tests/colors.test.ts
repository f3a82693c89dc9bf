import { THEME_COLORS, toRgbChannels, type ColorToken } from '../theme/colors';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_PAIRS: [text: ColorToken, surface: ColorToken][] = [
  ...(['background', 'card', 'muted'] as const).flatMap(surface =>
    (
      [
        'foreground',
        'mutedForeground',
        'primaryText',
        'destructive',
        'success',
        'warning',
      ] as const
    ).map((text): [ColorToken, ColorToken] => [text, surface]),
  ),
  ['foreground', 'raised'],
  ['primaryForeground', 'primary'],
  ['primaryForeground', 'hero'],
  ['primaryForeground', 'destructiveFill'],
  ['accentForeground', 'accent'],
  ['destructive', 'destructiveTint'],
  ['success', 'successTint'],
  ['warning', 'warningTint'],
  ['primaryText', 'successTint'],
  ['primaryText', 'warningTint'],
];

/** WCAG 2's relative luminance. */
function getLuminance(hexColor: string): number {
  const [red, green, blue] = toRgbChannels(hexColor)
    .split(' ')
    .map(channel => Number(channel) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrast(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(['light', 'dark'] as const)(
  '%s text colours meet WCAG AA on their surfaces',
  scheme => {
    const colors = THEME_COLORS[scheme];

    const failingPairs = TEXT_PAIRS.filter(
      ([text, surface]) =>
        getContrast(colors[text], colors[surface]) < MIN_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  },
);
