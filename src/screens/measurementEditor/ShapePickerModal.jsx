import { CardList } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { Sheet } from "../../components/modals/Sheet";
import { Row } from "../../components/Row";
import { getShapeName } from "../../i18n/measurementText";
import { useFormat } from "../../state/appContext";
import { ShapeIcon } from "./ShapeIcon";

/** Closes with one of `shapes`. */
export function ShapePickerModal({ shapes, selectedShape, onClose }) {
  const format = useFormat();
  return (
    <Sheet title={format.t("measurementEditor.moreShapes")} onClose={onClose}>
      <CardList>
        {shapes.map((shape) => (
          <Row
            key={shape}
            role="radio"
            aria-checked={shape === selectedShape}
            aria-label={getShapeName(shape, format)}
            title={getShapeName(shape, format)}
            subtitle={format.t(`measurementEditor.shapeHints.${shape}`)}
            leading={
              <IconTile>
                <ShapeIcon shape={shape} />
              </IconTile>
            }
            trailing={shape === selectedShape && <Icon name="checkmark-circle" size={22} color="accent" />}
            onPress={() => onClose(shape)}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
