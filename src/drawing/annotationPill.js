import { createPicture, Skia, TextAlign } from "@shopify/react-native-skia";
import { getFitScale, SCENE_MARGIN } from "../domain/annotationGeometry";
import { photoColors } from "../theme/photoColors";
import { CAPTION_FONT, VALUE_FONT } from "./annotationFonts";

// All sizes are in scene units.
const VALUE_STYLE = { fontFamily: VALUE_FONT, fontSize: 14, paddingX: 11, paddingY: 5, radius: 9 };
const CAPTION_STYLE = { fontFamily: CAPTION_FONT, fontSize: 12.5, paddingX: 7, paddingY: 3.5, radius: 7 };
const CAPTION_GAP = 5;
const MAX_TEXT_WIDTH = 220;

// Paragraph, unlike Text, falls back to the phone's fonts for a character that Inter lacks.
function layoutText(text, style, fonts) {
  const paragraph = Skia.ParagraphBuilder.Make({ textAlign: TextAlign.Center }, fonts)
    .pushStyle({
      color: Skia.Color(photoColors.foreground),
      fontFamilies: [style.fontFamily],
      fontSize: style.fontSize,
    })
    .addText(text)
    .build();
  paragraph.layout(MAX_TEXT_WIDTH);
  return {
    paragraph,
    style,
    width: paragraph.getLongestLine() + 2 * style.paddingX,
    height: paragraph.getHeight() + 2 * style.paddingY,
  };
}

function drawTextBlock(canvas, { paragraph, style, width, height }, y, color) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  canvas.drawRRect({ rect: { x: -width / 2, y, width, height }, rx: style.radius, ry: style.radius }, paint);
  paragraph.paint(canvas, -MAX_TEXT_WIDTH / 2, y + style.paddingY);
  paint.dispose();
}

function getCenteredRect(width, top, height, scale) {
  return { x: (-width / 2) * scale, y: top * scale, width: width * scale, height: height * scale };
}

/**
 * Records the pill with `value`, and `caption` under it, centred on the origin. A picture is immutable, so the UI
 * thread can draw it on every frame without laying text out. A pill larger than the photo is scaled down to fit.
 * Returns `{ picture, bounds, valueRect }`.
 */
export function recordPill({ value, caption, color }, scene, fonts) {
  const valueBlock = layoutText(value, VALUE_STYLE, fonts);
  const captionBlock = caption ? layoutText(caption, CAPTION_STYLE, fonts) : null;
  const top = -valueBlock.height / 2;
  const width = Math.max(valueBlock.width, captionBlock?.width ?? 0);
  const height = valueBlock.height + (captionBlock ? CAPTION_GAP + captionBlock.height : 0);
  const innerBox = { width: scene.width - 2 * SCENE_MARGIN, height: scene.height - 2 * SCENE_MARGIN };
  const scale = Math.min(1, getFitScale({ width, height }, innerBox));
  const bounds = getCenteredRect(width, top, height, scale);

  const picture = createPicture((canvas) => {
    canvas.scale(scale, scale);
    drawTextBlock(canvas, valueBlock, top, color);
    if (captionBlock) drawTextBlock(canvas, captionBlock, -top + CAPTION_GAP, photoColors.caption);
  }, bounds);
  valueBlock.paragraph.dispose();
  captionBlock?.paragraph.dispose();

  return { picture, bounds, valueRect: getCenteredRect(valueBlock.width, top, valueBlock.height, scale) };
}
