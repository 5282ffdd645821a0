import { useShowModal } from "../../components/modals/ModalProvider";
import { SegmentedControl } from "../../components/SegmentedControl";
import { SHAPES } from "../../domain/shapes";
import { getShapeName } from "../../i18n/measurementText";
import { useFormat } from "../../state/appContext";
import { useLayout } from "../../theme/useLayout";
import { useEditorDispatch, useEditorState } from "./editorStore";
import { ShapeIcon } from "./ShapeIcon";
import { ShapePickerModal } from "./ShapePickerModal";

const COMMON_SHAPES = ["length", "rectangle", "L", "U"];
const LARGE_TEXT_SHAPES = ["length", "rectangle"];

/** The common shapes, then a segment that lists the others and shows the one that is selected. */
export function ShapeSelector() {
  const format = useFormat();
  const showModal = useShowModal();
  const dispatch = useEditorDispatch();
  const selectedShape = useEditorState((state) => state.form.shape);
  const { isStacked } = useLayout();
  const shownShapes = isStacked ? LARGE_TEXT_SHAPES : COMMON_SHAPES;
  const otherShapes = SHAPES.filter((shape) => !shownShapes.includes(shape));

  const createOption = (shape) => ({
    value: shape,
    // "L" and "U" need no noun under their icons, which leaves room for the longer names.
    label: shape === "L" || shape === "U" ? shape : getShapeName(shape, format),
    icon: (color) => <ShapeIcon shape={shape} color={color} size={20} />,
  });
  const lastOption = otherShapes.includes(selectedShape)
    ? createOption(selectedShape)
    : { value: "more", label: format.t("measurementEditor.more"), icon: "ellipsis-horizontal" };

  async function selectSegment(value) {
    const shape = shownShapes.includes(value)
      ? value
      : await showModal(ShapePickerModal, { shapes: otherShapes, selectedShape });
    if (shape) dispatch({ type: "selectShape", shape });
  }

  return (
    <SegmentedControl
      label={format.t("measurementEditor.shape")}
      options={[...shownShapes.map(createOption), lastOption]}
      value={selectedShape}
      onChange={selectSegment}
    />
  );
}
