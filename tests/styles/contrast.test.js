import { DARK_THEME, LIGHT_THEME } from "../../styles/palettes";

const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

// Relative luminance and contrast ratio as WCAG 2 defines them.
function getLuminance(hexColor) {
  const channels = hexColor.match(/\w\w/g).map((hexPair) => parseInt(hexPair, 16) / 255);
  const linearChannels = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return linearChannels.reduce((sum, channel, index) => sum + channel * CHANNEL_WEIGHTS[index], 0);
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs({ colors, tones }) {
  const colorNamePairs = [
    ...["text", "mutedText", "primary"].flatMap((name) => [
      [name, "background"],
      [name, "surface"],
    ]),
    ["onPrimary", "primary"],
    ["onBrand", "brand"],
    ["onBrand", "brandTile"],
    ["onBrandMuted", "brand"],
    ["ink", "paper"],
    ["onMedia", "media"],
  ];
  return [
    ...colorNamePairs.map(([text, fill]) => [`${text} on ${fill}`, colors[text], colors[fill]]),
    ...Object.entries(tones).flatMap(([name, tone]) => [
      [`${name} on its fill`, tone.text, tone.fill],
      [`${name} on background`, tone.text, colors.background],
      [`${name} on surface`, tone.text, colors.surface],
      [`mutedText on the ${name} fill`, colors.mutedText, tone.fill],
      [`onPrimary on ${name}`, colors.onPrimary, tone.text],
    ]),
  ];
}

test("black on white has a contrast ratio of 21", () => {
  expect(getContrastRatio("#000000", "#FFFFFF")).toBeCloseTo(21);
});

describe.each([
  ["light", LIGHT_THEME],
  ["dark", DARK_THEME],
])("%s theme", (themeName, theme) => {
  test.each(listTextPairs(theme))("%s has a contrast ratio of at least 4.5", (name, text, fill) => {
    expect(getContrastRatio(text, fill)).toBeGreaterThanOrEqual(4.5);
  });

  test("an input's outline has a contrast ratio of at least 3 with its surface", () => {
    const { inputBorder, surface } = theme.colors;

    expect(getContrastRatio(inputBorder, surface)).toBeGreaterThanOrEqual(3);
  });
});
