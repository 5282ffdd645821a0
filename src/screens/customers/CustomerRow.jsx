import { Avatar } from "../../components/IconTile";
import { Row } from "../../components/Row";

export function CustomerRow({ customer, hasChevron, onPress }) {
  return (
    <Row
      title={customer.name}
      subtitle={customer.phone || customer.address.split("\n")[0]}
      leading={<Avatar name={customer.name} />}
      hasChevron={hasChevron}
      onPress={onPress}
    />
  );
}
