import { IconButton } from "../../components/IconButton";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { describeDimensions, getMeasurementTitle } from "../../i18n/measurementText";
import { useFormat } from "../../state/appContext";
import { ShapeDiagram } from "./ShapeDiagram";

const TILE_SIZE = 52;
const DIAGRAM_SIZE = 42;

/** A measurement with its diagram. `onShowMenu` adds a button for its actions. */
export function MeasurementRow({ measurement, onPress, onShowMenu }) {
  const format = useFormat();
  const title = getMeasurementTitle(measurement, format);
  return (
    <Row
      title={title}
      subtitle={describeDimensions(measurement, format)}
      leading={
        <IconTile size={TILE_SIZE}>
          <ShapeDiagram measurement={measurement} width={DIAGRAM_SIZE} height={DIAGRAM_SIZE} strokeWidth={1.5} />
        </IconTile>
      }
      action={
        onShowMenu && (
          <IconButton
            icon="ellipsis-horizontal"
            label={format.t("measurements.actionsFor", { title })}
            color="textSecondary"
            isPlain
            onPress={onShowMenu}
          />
        )
      }
      onPress={onPress}
    >
      {measurement.note !== "" && (
        <Text variant="secondary" numberOfLines={2}>
          {measurement.note}
        </Text>
      )}
      <Text variant="label" color="accent" isFigure>
        {format.formatQuantity(measurement.quantity, measurement.unit)}
      </Text>
    </Row>
  );
}
