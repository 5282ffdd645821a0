import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { getJobTitle } from "../../i18n/jobText";
import { useFormat } from "../../state/appContext";
import { openRecord } from "../../state/recordRoutes";
import { sizes, spacing } from "../../theme/tokens";

/** The heading above one job's measurements, which opens the job. `measurement` is a row of `listMeasurements`. */
export function JobGroupHeader({ measurement }) {
  const format = useFormat();
  const navigation = useNavigation();
  const { jobId, jobTitle: title, jobReference: reference, jobCreatedAt: createdAt, customerName } = measurement;

  if (jobId === null) {
    return (
      <View style={styles.header}>
        <Text variant="row" role="heading">
          {format.t("measurements.noJob")}
        </Text>
      </View>
    );
  }
  return (
    <Touchable onPress={() => openRecord(navigation, "Job", { jobId })} style={styles.header}>
      <View style={styles.text}>
        <Text variant="row" numberOfLines={2}>
          {getJobTitle({ title, reference, createdAt }, format)}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {customerName}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
