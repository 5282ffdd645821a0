import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { darkColors, lightColors } from "./colors";

const COLORS_BY_SCHEME = { light: lightColors, dark: darkColors };

export const ColorSchemeContext = createContext("light");

export function useColors() {
  return COLORS_BY_SCHEME[useContext(ColorSchemeContext)];
}

/** Returns a hook for the style sheet that `buildStyles(colors)` describes, built once per colour scheme. */
export function createStyleHook(buildStyles) {
  const stylesByScheme = {};

  function getStyles(scheme) {
    stylesByScheme[scheme] ??= StyleSheet.create(buildStyles(COLORS_BY_SCHEME[scheme]));
    return stylesByScheme[scheme];
  }

  return function useStyles() {
    return getStyles(useContext(ColorSchemeContext));
  };
}
