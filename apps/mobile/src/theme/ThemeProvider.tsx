import { StatusBar } from "expo-status-bar";
import { vars } from "nativewind";
import { createContext, type ReactElement, type ReactNode, useContext } from "react";
import { useColorScheme, View } from "react-native";

import tokens from "./tokens.json";

type ColorScheme = keyof typeof tokens.colors;
type ThemeColors = typeof tokens.colors.light;
export type ColorName = keyof ThemeColors;

const ColorSchemeContext = createContext<ColorScheme>("light");
const colorVariables = { light: vars(tokens.colors.light), dark: vars(tokens.colors.dark) };

type ThemeProviderProps = { appearance: ColorScheme | "system"; children: ReactNode };

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = appearance === "system" ? systemScheme : appearance;
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <View className="flex-1 bg-background" style={colorVariables[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

export function useThemeScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** Color values for props that take no class name, such as SVG fills. */
export function useThemeColors(): ThemeColors {
  return tokens.colors[useThemeScheme()];
}
