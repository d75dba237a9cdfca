// Stands in for expo-file-system, and refuses what its native code refuses.

/** Each file's content, by URI. */
export const disk = new Map();
export const folders = new Set();

/** With a space, as a URI and a path then differ. */
export const Paths = {
  document: 'file:///My%20App/documents',
  cache: 'file:///My%20App/cache',
  availableDiskSpace: 5_000_000,
};

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    this.name = this.uri.split('/').at(-1);
    this.parent = this.uri.slice(0, -this.name.length - 1);
  }
  get exists() {
    return disk.has(this.uri) || folders.has(this.uri);
  }
  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const entries of [disk, folders]) {
      for (const uri of [...entries.keys()]) if (`${uri}/`.startsWith(`${this.uri}/`)) entries.delete(uri);
    }
  }
}

export class File extends Entry {
  bytes = async () => disk.get(this.uri);
  write = (content) => void disk.set(this.uri, content);
  async copy(destination, { overwrite = false } = {}) {
    if (!this.exists || !folders.has(destination.parent)) throw new Error('No such file or folder');
    if (destination.exists && !overwrite) throw new Error('The destination already exists');
    destination.write(disk.get(this.uri));
  }
  async move(destination, options) {
    await this.copy(destination, options);
    this.delete();
  }
}

export class Directory extends Entry {
  create({ idempotent = false, intermediates = false } = {}) {
    if (this.exists && !idempotent) throw new Error('The folder already exists');
    if (intermediates) folders.add(this.parent);
    folders.add(this.uri);
  }
  list() {
    if (!this.exists) throw new Error('The folder does not exist');
    const entries = [
      ...[...disk.keys()].map((uri) => new File(uri)),
      ...[...folders].map((uri) => new Directory(uri)),
    ];
    return entries.filter(({ parent }) => parent === this.uri);
  }
}
