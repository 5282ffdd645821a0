/** pickFile returns the queued files in order, then whatever `pickUnqueuedFile` gives: by default a cancellation. */
export function createFakeFilePicker(files, pickUnqueuedFile = async () => null) {
  const queue = [];
  return {
    /** Queues `{ name, bytes, size? }`; `size` overrides the reported size. */
    queueFile: (file) => void queue.push(file),

    async pickFile() {
      const file = queue.shift() ?? (await pickUnqueuedFile());
      if (!file) return null;
      const { name, bytes, size = bytes.length } = file;
      return { name, size, copyTo: (path) => files.writeBytes(path, bytes) };
    },
  };
}
