import { CardList } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { Sheet } from "../../components/modals/Sheet";
import { OptionRow } from "../../components/OptionRow";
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
          <OptionRow
            key={shape}
            aria-label={getShapeName(shape, format)}
            title={getShapeName(shape, format)}
            subtitle={format.t(`measurementEditor.shapeHints.${shape}`)}
            leading={
              <IconTile>
                <ShapeIcon shape={shape} />
              </IconTile>
            }
            isSelected={shape === selectedShape}
            onPress={() => onClose(shape)}
          />
        ))}
      </CardList>
    </Sheet>
  );
}
