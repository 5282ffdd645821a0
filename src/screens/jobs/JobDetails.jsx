import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { CardList } from "../../components/Card";
import { Avatar } from "../../components/IconTile";
import { Row } from "../../components/Row";
import { useFormat } from "../../state/appContext";
import { openRecord } from "../../state/recordRoutes";
import { spacing } from "../../theme/tokens";
import { DetailLine } from "../customers/DetailLine";

export function JobDetails({ job }) {
  const { t } = useFormat();
  const navigation = useNavigation();
  const openCustomer = () => openRecord(navigation, "Customer", { customerId: job.customerId });

  return (
    <CardList>
      <Row
        title={job.customerName}
        subtitle={t("customer.title")}
        leading={<Avatar name={job.customerName} />}
        hasChevron
        onPress={openCustomer}
      />
      {Boolean(job.reference || job.siteAddress) && (
        <View style={styles.lines}>
          <DetailLine icon="bookmark-outline" label={t("job.reference")} text={job.reference} />
          <DetailLine icon="location-outline" label={t("job.siteAddress")} text={job.siteAddress} />
        </View>
      )}
    </CardList>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
