/**
 * The picker half of the images service. An image is `{ bytes }`, or the options of `createImageBytes`.
 * With nothing queued, the picker returns whatever `pickUnqueuedImage` gives: by default a cancellation.
 */
export function createFakeImagePicker(files, createImageBytes, pickUnqueuedImage = async () => null) {
  const queue = [];
  const pathsByUri = new Map();
  let pendingImage = null;
  let isCameraDenied = false;
  let pickedCount = 0;

  async function storeImage(image) {
    pickedCount += 1;
    const path = `cache/picker/${pickedCount}`;
    await files.writeBytes(path, image.bytes ?? (await createImageBytes(image)));
    const uri = files.getUri(path);
    pathsByUri.set(uri, path);
    return uri;
  }

  async function pickImage() {
    const image = queue.shift() ?? (await pickUnqueuedImage());
    if (!image) return { status: "cancelled" };
    return { status: "picked", uri: await storeImage(image) };
  }

  return {
    queueImage: (image = {}) => void queue.push(image),
    setCameraDenied(value) {
      isCameraDenied = value;
    },
    /** Sets the photo that was taken while Android had killed the app. */
    setPendingImage(image = {}) {
      pendingImage = image;
    },

    pickImage,
    takePhoto: async () => (isCameraDenied ? { status: "denied" } : pickImage()),

    async getPendingPhoto() {
      const image = pendingImage;
      pendingImage = null;
      return image && storeImage(image);
    },

    async discardPickedImage(uri) {
      if (pathsByUri.has(uri)) await files.remove(pathsByUri.get(uri));
    },
  };
}
