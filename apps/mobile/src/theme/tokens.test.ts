import tokens from "./tokens.json";

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = Number.parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(["light", "dark"])("%s colors", (scheme) => {
  const colors = tokens.colors[scheme];

  it.each([
    ["foreground", "surface"],
    ["foreground", "background"],
    ["secondary", "surface"],
    ["secondary", "background"],
    ["onAccent", "running"],
    ["onAccent", "accentBright"],
    ["onOverTime", "overTime"],
    ["onBar", "bar"],
    ["onPrimary", "primary"],
    ["danger", "surface"],
    ["success", "successFill"],
    ["warning", "warningFill"],
    ["danger", "dangerFill"],
  ])("give %s on %s the board's 7:1 contrast", (text, fill) => {
    expect(getContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(7);
  });
});
