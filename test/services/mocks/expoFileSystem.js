// An in-memory expo-file-system, modelled on the package's Kotlin and Swift sources.
const DIRECTORY = Symbol("directory");
const entries = new Map();

const joinUri = ([root, ...segments]) => [root.uri ?? root, ...segments.map(encodeURI)].join("/");
const listUris = (uri) => [...entries.keys()].filter((key) => key === uri || key.startsWith(`${uri}/`));

class Entry {
  constructor(...segments) {
    this.uri = joinUri(segments);
  }

  get name() {
    return decodeURI(this.uri.split("/").pop());
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf("/")));
  }

  delete() {
    if (!this.exists) throw new Error("path does not exist");
    listUris(this.uri).forEach((uri) => entries.delete(uri));
  }

  async copy(target, { overwrite } = {}) {
    if (!target.parentDirectory.exists) throw new Error("destination directory does not exist");
    if (target.exists && !overwrite) throw new Error("destination already exists");
    if (this instanceof Directory && target instanceof File) throw new Error("cannot move a directory to a file");
    for (const uri of listUris(this.uri)) entries.set(target.uri + uri.slice(this.uri.length), entries.get(uri));
  }

  async move(target, options) {
    await this.copy(target, options);
    this.delete();
  }
}

export class Directory extends Entry {
  get exists() {
    return entries.get(this.uri) === DIRECTORY;
  }

  create({ intermediates, idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error("directory already exists");
    if (this.exists) return;
    if (!this.parentDirectory.exists && !intermediates) throw new Error("parent directory does not exist");
    this.parentDirectory.create({ intermediates, idempotent: true });
    entries.set(this.uri, DIRECTORY);
  }

  list() {
    return listUris(this.uri)
      .map((uri) => (entries.get(uri) === DIRECTORY ? new Directory(uri) : new File(uri)))
      .filter((entry) => entry.parentDirectory.uri === this.uri);
  }
}

export class File extends Entry {
  get exists() {
    return entries.get(this.uri) instanceof Uint8Array;
  }

  get size() {
    return entries.get(this.uri).length;
  }

  create({ intermediates, overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error("file already exists");
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    entries.set(this.uri, new Uint8Array());
  }

  async bytes() {
    return entries.get(this.uri);
  }

  async base64() {
    return Buffer.from(entries.get(this.uri)).toString("base64");
  }

  open(mode) {
    const handle = {
      offset: 0,
      size: this.size,
      readBytes: (length) => entries.get(this.uri).slice(handle.offset, handle.offset + length),
      writeBytes: (bytes) => {
        if (mode === FileMode.ReadOnly) throw new Error("file is open for reading");
        if (bytes.length > Paths.availableDiskSpace) throw new Error("Dosya kaydedilemedi.");
        entries.set(this.uri, Uint8Array.of(...entries.get(this.uri), ...bytes));
      },
      close() {},
    };
    return handle;
  }
}

export const FileMode = { ReadOnly: "r", WriteOnly: "w" };
export const Paths = { document: new Directory("file:///app/Documents"), cache: new Directory("file:///app/Caches") };

/** Adds a file that a native module wrote. */
export function addFile(uri, bytes = [1]) {
  entries.set(uri, Uint8Array.from(bytes));
}

export function resetFileSystem() {
  entries.clear();
  entries.set(Paths.document.uri, DIRECTORY).set(Paths.cache.uri, DIRECTORY);
  Paths.availableDiskSpace = 1e9;
}
