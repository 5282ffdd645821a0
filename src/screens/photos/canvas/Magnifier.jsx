import { Circle, Group, Path } from "@shopify/react-native-skia";
import { useDerivedValue } from "react-native-reanimated";
import { getLinePoints } from "../../../domain/annotationGeometry";
import { getMagnifierCenter, getViewPoint, getViewScale } from "../../../domain/photoViewport";
import { photoColors } from "../../../theme/photoColors";
import { PhotoImage } from "./PhotoImage";

const LENS_RADIUS = 52;
const MAGNIFICATION = 2.5;
const LENS_CLIP = {
  rect: { x: -LENS_RADIUS, y: -LENS_RADIUS, width: 2 * LENS_RADIUS, height: 2 * LENS_RADIUS },
  rx: LENS_RADIUS,
  ry: LENS_RADIUS,
};
const CROSSHAIR_PATH = "M-18 0H-4M4 0H18M0 -18V-4M0 4V18";
// Outside the view, where Skia skips the drawing.
const HIDDEN_LENS = {
  center: { x: -4 * LENS_RADIUS, y: 0 },
  focus: { x: 0, y: 0 },
  scale: 1,
  color: photoColors.foreground,
};

/** While an end point is dragged, shows the photo around it above the finger, enlarged and without annotations. */
export function Magnifier({ canvasState, frame, image }) {
  const { viewport, drag } = canvasState;

  const lens = useDerivedValue(() => {
    const current = drag.get();
    if (current?.part !== "start" && current?.part !== "end") return HIDDEN_LENS;
    const focus = getLinePoints(current.shape, frame.scene)[current.part];
    return {
      center: getMagnifierCenter(getViewPoint(focus, viewport.get(), frame), LENS_RADIUS, frame.view),
      focus,
      scale: getViewScale(viewport.get(), frame) * MAGNIFICATION,
      color: current.shape.color,
    };
  });
  const color = useDerivedValue(() => lens.get().color);
  const lensTransform = useDerivedValue(() => {
    const { center } = lens.get();
    return [{ translateX: center.x }, { translateY: center.y }];
  });
  const photoTransform = useDerivedValue(() => {
    const { focus, scale } = lens.get();
    return [{ scale }, { translateX: -focus.x }, { translateY: -focus.y }];
  });

  return (
    <Group transform={lensTransform}>
      <Circle cx={0} cy={0} r={LENS_RADIUS + 4.5} color={color} />
      <Circle cx={0} cy={0} r={LENS_RADIUS + 2} color={photoColors.foreground} />
      <Circle cx={0} cy={0} r={LENS_RADIUS} color={photoColors.backdrop} />
      <Group clip={LENS_CLIP}>
        <Group transform={photoTransform}>
          <PhotoImage image={image} scene={frame.scene} />
        </Group>
      </Group>
      <Path path={CROSSHAIR_PATH} style="stroke" strokeWidth={4} strokeCap="round" color={photoColors.foreground} />
      <Path path={CROSSHAIR_PATH} style="stroke" strokeWidth={2} strokeCap="round" color={color} />
    </Group>
  );
}
