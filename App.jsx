import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { ICON_FONT } from "./src/components/Icon";
import { ModalProvider } from "./src/components/modals/ModalProvider";
import { LoadingState } from "./src/components/QueryState";
import { Screen } from "./src/components/Screen";
import { ToastHost } from "./src/components/ToastHost";
import { ErrorBoundary } from "./src/navigation/ErrorBoundary";
import { SessionRoot } from "./src/navigation/SessionRoot";
import { AppProvider } from "./src/state/AppProvider";
import { createSession } from "./src/state/session";
import { FONT_ASSETS } from "./src/theme/fontAssets";
import { ColorSchemeContext } from "./src/theme/useTheme";

function SessionContent({ status, error, restart }) {
  if (status === "open") return <SessionRoot />;
  if (status === "failed") {
    const { DatabaseErrorScreen } = require("./src/screens/backup/DatabaseErrorScreen");
    return (
      <ModalProvider>
        <DatabaseErrorScreen error={error} onRetry={() => restart()} />
      </ModalProvider>
    );
  }
  return (
    <Screen>
      <LoadingState />
    </Screen>
  );
}

/** `services` holds every device service, real on a phone and fake in the preview and the tests. */
export function App({ services }) {
  const colorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT });
  const [session] = useState(() => createSession(services));
  const { status, db, settingsStore, error } = useStore(session.store);
  const canRenderText = areFontsLoaded || fontError !== null;

  useEffect(() => {
    session.open();
  }, [session]);

  useEffect(() => {
    if (canRenderText && status !== "opening") services.device.hideSplash();
  }, [canRenderText, status, services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ColorSchemeContext value={colorScheme}>
            <AppProvider services={services} db={db} settingsStore={settingsStore} restart={session.restart}>
              <StatusBar style="auto" />
              <ErrorBoundary>
                <SessionContent status={canRenderText ? status : "opening"} error={error} restart={session.restart} />
              </ErrorBoundary>
              <ToastHost />
            </AppProvider>
          </ColorSchemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
