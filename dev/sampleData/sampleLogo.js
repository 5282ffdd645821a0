/** Returns a PNG of three slanted panes on a transparent ground. It needs a browser's canvas. */
export async function drawSampleLogo() {
  const canvas = new OffscreenCanvas(400, 280);
  const context = canvas.getContext("2d");
  context.transform(1, 0, -0.25, 1, 70, 0);
  ["#0E7490", "#22A3BF", "#8AD4E4"].forEach((color, index) => {
    context.fillStyle = color;
    context.fillRect(index * 115, 0, 100, 280);
  });
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
}
