import { useCallback, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { requestExpiryPermission } from "../../actions/expiryNotifications";
import { Banner } from "../../components/Banner";
import { SwitchRow } from "../../components/fields/SwitchRow";
import { IconTile } from "../../components/IconTile";
import { updateSettings } from "../../db/settings";
import { useApp, useSettings } from "../../state/appContext";
import { useAction } from "../../state/useAction";
import { useForeground } from "../../state/useForeground";
import { spacing } from "../../theme/tokens";

/** The switch for expiry notifications, with a warning while the phone blocks them. */
export function ExpirySetting() {
  const app = useApp();
  const { notifications, device } = app.services;
  const { t } = app.format;
  const isEnabled = useSettings((settings) => settings.notifyExpiry);
  const [permission, setPermission] = useState("undetermined");

  const loadPermission = useCallback(() => {
    notifications.getPermission().then(setPermission, () => setPermission("undetermined"));
  }, [notifications]);
  useEffect(loadPermission, [loadPermission]);
  // The user may have just allowed notifications in the phone's settings.
  useForeground(loadPermission);

  const [setEnabled] = useAction(async (notifyExpiry) => {
    await updateSettings(app.db, { notifyExpiry });
    setPermission(await requestExpiryPermission(app));
  });
  const [openPhoneSettings] = useAction(() => device.openSettings());

  return (
    <View>
      <SwitchRow
        title={t("settings.notifications")}
        subtitle={t("settings.notificationsHint")}
        leading={<IconTile icon="notifications-outline" tone="warning" />}
        value={isEnabled}
        onChange={setEnabled}
      />
      {isEnabled && permission === "denied" && (
        <Banner
          tone="warning"
          icon="notifications-off-outline"
          message={t("settings.notificationsDenied")}
          actions={[{ label: t("common.openSettings"), onPress: openPhoneSettings }]}
          style={styles.banner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
