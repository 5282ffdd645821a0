const PHOTO_SIZE = { width: 2048, height: 1536 };
const LAYER_SCALES = [256, 64, 16, 4, 2, 1];

function createNoiseCanvas(width, height, getRandomByte) {
  const canvas = new OffscreenCanvas(width, height);
  const pixels = new ImageData(width, height);
  for (let index = 0; index < pixels.data.length; index += 1) {
    pixels.data[index] = index % 4 === 3 ? 255 : getRandomByte();
  }
  canvas.getContext("2d").putImageData(pixels, 0, 0);
  return canvas;
}

/**
 * Returns a JPEG with detail at every scale down to sensor noise, like foliage or gravel, which compresses as badly
 * as a real photo does. Each `seed` gives another picture. It needs a browser's canvas.
 */
export async function createNoisyPhoto(seed) {
  let state = seed;
  function getRandomByte() {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state >>> 24;
  }

  const { width, height } = PHOTO_SIZE;
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d", { willReadFrequently: true });
  for (const scale of LAYER_SCALES) {
    context.drawImage(createNoiseCanvas(width / scale, height / scale, getRandomByte), 0, 0, width, height);
    context.globalAlpha = 0.25;
  }
  const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.9 });
  return new Uint8Array(await blob.arrayBuffer());
}
