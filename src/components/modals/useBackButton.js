import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";
import useLatestCallback from "use-latest-callback";

/** Android's back button calls `onBack` instead of leaving the screen. The caller that mounted last gets the press. */
export function useBackButton(onBack) {
  const handleBackPress = useLatestCallback(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", handleBackPress);
    return () => subscription.remove();
  }, [handleBackPress]);
}
