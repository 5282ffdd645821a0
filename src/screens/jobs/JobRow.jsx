import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/Row";
import { getJobTitle } from "../../i18n/jobText";
import { useFormat } from "../../state/appContext";

export function JobRow({ job, shouldShowCustomer, hasChevron, onPress }) {
  const format = useFormat();
  const title = getJobTitle(job, format);
  // The title of an untitled job already shows its reference or its date.
  const details = [
    shouldShowCustomer && job.customerName,
    job.title && job.reference,
    !shouldShowCustomer && job.siteAddress.split("\n")[0],
    (job.title || job.reference) && format.formatDate(job.createdAt),
  ];
  return (
    <Row
      title={title}
      subtitle={details.filter(Boolean).join(" · ")}
      leading={<IconTile icon="construct-outline" tone="purple" />}
      hasChevron={hasChevron}
      onPress={onPress}
    />
  );
}
