const ES_MODULE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "lucide-react-native",
  "nativewind",
  "@gorhom",
  "@noble",
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.{ts,tsx}"],
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/src/testing/setup.ts"],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/src/testing/emptyStylesheet.js",
      // Metro bundles these from source. Their CommonJS builds break the worklet transform.
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
      "^react-native-gesture-handler$": "react-native-gesture-handler/src",
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`],
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // The default leaves one core idle, which halves the speed on two.
  maxWorkers: "100%",
  testTimeout: 120_000,
};
