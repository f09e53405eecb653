const path = require("node:path");

const { COLORS } = require("./src/tokens/colors");
const { RADII, TYPE_SCALE } = require("./src/tokens/metrics");

function mapValues(record, transform) {
  return Object.fromEntries(
    Object.entries(record).map(([name, value]) => [name, transform(value, name)]),
  );
}

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    // ThemeScope sets these variables, so no class needs a `dark:` variant.
    colors: {
      transparent: "transparent",
      ...mapValues(COLORS.light, (_value, name) => `var(--${name})`),
    },
    fontSize: mapValues(TYPE_SCALE, (type) => [`${type.fontSize}px`, `${type.lineHeight}px`]),
    borderRadius: mapValues(RADII, (radius) => `${radius}px`),
  },
};
