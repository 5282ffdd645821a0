import { useMemo, useState, useSyncExternalStore } from "react";
import { createFormat } from "../i18n/format";
import { resolveLocale } from "../i18n/locale";
import { AppContext } from "./appContext";
import { useForeground } from "./useForeground";

const subscribeToNothing = () => () => {};

function useLocaleFormat(device, settingsStore) {
  const [deviceLocale, setDeviceLocale] = useState(() => device.getLocale());
  // Android keeps the app running when the phone's language changes.
  useForeground(() => setDeviceLocale(device.getLocale()));
  const preferredLanguage = useSyncExternalStore(
    settingsStore?.subscribe ?? subscribeToNothing,
    () => settingsStore?.getState().language ?? null,
  );
  const { language, locale } = resolveLocale(preferredLanguage, deviceLocale);
  return useMemo(() => createFormat({ language, locale }), [language, locale]);
}

export function AppProvider({ services, db, settingsStore, restart, children }) {
  const format = useLocaleFormat(services.device, settingsStore);
  const app = useMemo(
    () => ({ db, services, format, restart, settingsStore }),
    [db, services, format, restart, settingsStore],
  );
  return <AppContext value={app}>{children}</AppContext>;
}
