import { Canvas, Group } from "@shopify/react-native-skia";
import { useDerivedValue } from "react-native-reanimated";
import { getViewPoint, getViewScale } from "../../../domain/photoViewport";
import { AnnotationLayers } from "./AnnotationLayers";
import { Magnifier } from "./Magnifier";
import { PhotoImage } from "./PhotoImage";

export function PhotoCanvas({ canvasState, frame, image }) {
  const { viewport } = canvasState;
  const sceneTransform = useDerivedValue(() => {
    const origin = getViewPoint({ x: 0, y: 0 }, viewport.get(), frame);
    return [{ translateX: origin.x }, { translateY: origin.y }, { scale: getViewScale(viewport.get(), frame) }];
  });

  // Photos and exported images are sRGB. The default, Display P3, would show the same colours more saturated.
  return (
    <Canvas style={frame.view} colorSpace="srgb">
      <Group transform={sceneTransform}>
        <PhotoImage image={image} scene={frame.scene} />
        <AnnotationLayers canvasState={canvasState} scene={frame.scene} />
      </Group>
      <Magnifier canvasState={canvasState} frame={frame} image={image} />
    </Canvas>
  );
}
