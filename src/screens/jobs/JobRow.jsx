import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { getJobTitle } from "../../i18n/jobText";
import { useFormat } from "../../state/appContext";

export function JobRow({ job, shouldShowCustomer, hasChevron, onPress }) {
  const format = useFormat();
  // The title of an untitled job already shows its reference or its date.
  const details = [job.title && job.reference, (job.title || job.reference) && format.formatDate(job.createdAt)];
  const lines = [shouldShowCustomer ? job.customerName : job.siteAddress, details.filter(Boolean).join(" · ")];
  return (
    <Row
      title={getJobTitle(job, format)}
      leading={<IconTile icon="construct-outline" tone="purple" />}
      hasChevron={hasChevron}
      onPress={onPress}
    >
      {lines.filter(Boolean).map((line, index) => (
        <Text key={index} variant="secondary" numberOfLines={1}>
          {line}
        </Text>
      ))}
    </Row>
  );
}
