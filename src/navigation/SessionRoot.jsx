import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useContext, useMemo } from "react";
import { ModalProvider } from "../components/modals/ModalProvider";
import { ColorSchemeContext, useColors } from "../theme/useTheme";
import { BackgroundTasks } from "./BackgroundTasks";
import { navigationRef } from "./navigationRef";
import { RootNavigator } from "./RootNavigator";

function useNavigationTheme() {
  const scheme = useContext(ColorSchemeContext);
  const { background } = useColors();
  return useMemo(() => {
    const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background } };
  }, [scheme, background]);
}

/** Everything that needs an open database. It unmounts as a whole when the database closes for a restore. */
export function SessionRoot() {
  return (
    <NavigationContainer ref={navigationRef} theme={useNavigationTheme()}>
      <ModalProvider>
        <RootNavigator />
        <BackgroundTasks />
      </ModalProvider>
    </NavigationContainer>
  );
}
