import { FilterMode, Image, MipmapMode } from "@shopify/react-native-skia";

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

/** Draws the Skia `image` over the whole scene. */
export function PhotoImage({ image, scene }) {
  return <Image image={image} x={0} y={0} width={scene.width} height={scene.height} fit="fill" sampling={SAMPLING} />;
}
