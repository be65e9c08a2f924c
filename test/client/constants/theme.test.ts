import { DARK_THEME, GRADIENTS, LIGHT_THEME, SOLID_COLORS } from '@/constants/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

/** The relative luminance of WCAG 2, for a colour "#RRGGBB". */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([LIGHT_THEME, DARK_THEME])('$scheme theme', ({ colors, tones, idleBodies }) => {
  const textPairs = [
    ...['text', 'secondaryText'].flatMap((text) =>
      ['background', 'surface', 'mutedSurface', 'raisedSurface'].map((surface) => [text, surface]),
    ),
    ...['primary', 'danger'].flatMap((text) => ['background', 'surface'].map((surface) => [text, surface])),
    ['onFill', 'primaryFill'],
  ];

  it.each(textPairs)('keeps %s legible on %s', (text, surface) => {
    expect(getContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(Object.entries(tones))('keeps the %s tone legible on its tint and on surfaces', (_name, tone) => {
    const contrasts = [tone.background, tone.activeSurface, colors.surface, colors.background].map(
      (background) => getContrast(tone.foreground, background),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it('keeps a switch that is on distinct from its card', () => {
    expect(getContrast(SOLID_COLORS.primary.background, colors.surface)).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST,
    );
  });

  it.each(Object.entries(SOLID_COLORS))(
    'keeps the icon distinct from a solid %s container',
    (_name, solid) => {
      expect(getContrast(solid.foreground, solid.background)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    },
  );

  it.each(Object.entries(idleBodies))('keeps text legible across an idle %s card', (_name, palette) => {
    const contrasts = palette.gradient.map((stop) => getContrast(palette.secondaryText, stop));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(Object.entries(GRADIENTS))('keeps text legible across the %s gradient', (_name, stops) => {
    expect(Math.min(...stops.map((stop) => getContrast(colors.onFill, stop)))).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
