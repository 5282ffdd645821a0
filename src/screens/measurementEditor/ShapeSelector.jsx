import { useShowModal } from "../../components/modals/ModalProvider";
import { SegmentedControl } from "../../components/SegmentedControl";
import { SHAPES } from "../../domain/shapes";
import { getShapeName } from "../../i18n/measurementText";
import { useFormat } from "../../state/appContext";
import { useEditorDispatch, useEditorState } from "./editorStore";
import { ShapeIcon } from "./ShapeIcon";
import { ShapePickerModal } from "./ShapePickerModal";

const COMMON_SHAPES = ["length", "rectangle", "L", "U"];
const OTHER_SHAPES = SHAPES.filter((shape) => !COMMON_SHAPES.includes(shape));

/** The common shapes, then a segment that lists the others and shows the one that is selected. */
export function ShapeSelector() {
  const format = useFormat();
  const showModal = useShowModal();
  const dispatch = useEditorDispatch();
  const selectedShape = useEditorState((state) => state.form.shape);

  const createOption = (shape) => ({
    value: shape,
    // "L" and "U" need no noun under their icons, which leaves room for the longer names.
    label: shape === "L" || shape === "U" ? shape : getShapeName(shape, format),
    icon: (color) => <ShapeIcon shape={shape} color={color} size={20} />,
  });
  const lastOption = OTHER_SHAPES.includes(selectedShape)
    ? createOption(selectedShape)
    : { value: "more", label: format.t("measurementEditor.more"), icon: "ellipsis-horizontal" };

  async function selectSegment(value) {
    const shape = COMMON_SHAPES.includes(value)
      ? value
      : await showModal(ShapePickerModal, { shapes: OTHER_SHAPES, selectedShape });
    if (shape) dispatch({ type: "selectShape", shape });
  }

  return (
    <SegmentedControl
      label={format.t("measurementEditor.shape")}
      options={[...COMMON_SHAPES.map(createOption), lastOption]}
      value={selectedShape}
      onChange={selectSegment}
    />
  );
}
