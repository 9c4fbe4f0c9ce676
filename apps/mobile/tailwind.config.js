const path = require("node:path");

const tokens = require("./src/theme/tokens.json");

const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const toRem = (points) => `${points / 16}rem`;
const halfSteps = Array.from({ length: 193 }, (_, index) => index / 2);

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // Each Outfit weight is its own font family, so `font-bold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    // ThemeProvider sets these variables, so no class needs a `dark:` variant.
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(
        Object.keys(tokens.colors.light).map((name) => [toKebabCase(name), `var(--${name})`]),
      ),
    },
    fontFamily: tokens.fonts,
    // Text is in rem and spacing in px: the preview's root font size then scales text alone,
    // as a phone's text size setting does.
    fontSize: Object.fromEntries(
      Object.entries(tokens.textSizes).map(([name, sizes]) => [name, sizes.map(toRem)]),
    ),
    spacing: { px: "1px", ...Object.fromEntries(halfSteps.map((step) => [step, `${step * 4}px`])) },
    borderRadius: Object.fromEntries(
      Object.entries(tokens.radii).map(([name, radius]) => [name, `${radius}px`]),
    ),
  },
};
