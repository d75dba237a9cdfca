// Stands in for expo-file-system, and refuses what its native code refuses.

/** Each file's content, by URI. */
export const disk = new Map();
export const folders = new Set();

const HEALTHY = {
  /** What the folder picker answers: a URI, or the code of its error. */
  picked: 'content://storage/tree/primary%3ADocuments',
  /** Android then says that nothing exists in a picked folder. */
  revoked: false,
  /** How many more bytes fit in a picked folder. */
  room: Infinity,
  /** How many more changes to the disk happen before the app is killed. */
  lifespan: Infinity,
};
export const phone = { ...HEALTHY };

/** With a space, as a URI and a path then differ. */
export const Paths = {
  document: 'file:///My%20App/documents',
  cache: 'file:///My%20App/cache',
  availableDiskSpace: 50_000_000,
  join: (...parts) => parts.map((part) => part.uri ?? part).join('/'),
};

export function resetPhone() {
  disk.clear();
  folders.clear();
  Object.assign(phone, HEALTHY);
  for (const uri of [Paths.document, `${Paths.document}/SQLite`, Paths.cache, phone.picked]) folders.add(uri);
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w', Append: 'wa' };

function live() {
  if (phone.lifespan-- <= 0) throw new Error('killed');
}

class Entry {
  constructor(...parts) {
    this.uri = Paths.join(...parts);
  }
  get name() {
    return decodeURIComponent(this.uri).split('/').at(-1);
  }
  get parent() {
    return this.uri.slice(0, this.uri.lastIndexOf('/'));
  }
  get isDocument() {
    return this.uri.startsWith('content:');
  }
  get exists() {
    return !(this.isDocument && phone.revoked) && (disk.has(this.uri) || folders.has(this.uri));
  }
  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    live();
    for (const entries of [disk, folders]) {
      for (const uri of [...entries.keys()]) if (`${uri}/`.startsWith(`${this.uri}/`)) entries.delete(uri);
    }
  }
}

export class File extends Entry {
  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }
  async bytes() {
    return this.textSync();
  }
  textSync() {
    if (!this.exists) throw new Error('No such file');
    return disk.get(this.uri);
  }
  write(content) {
    live();
    disk.set(this.uri, content);
  }
  open(mode) {
    const { uri, isDocument } = this;
    const handle = {
      size: this.textSync().length,
      offset: 0,
      readBytes: (length) => disk.get(uri).slice(handle.offset, (handle.offset += length)),
      writeBytes: (bytes) => {
        if (mode === FileMode.ReadOnly) throw new Error('File opened in read-only mode');
        const fitting = isDocument ? bytes.subarray(0, phone.room) : bytes;
        if (isDocument) phone.room -= fitting.length;
        this.write(new Uint8Array(Buffer.concat([disk.get(uri), fitting])));
        if (fitting.length < bytes.length) throw new Error('write failed: ENOSPC (No space left on device)');
      },
      close() {},
    };
    return handle;
  }
  /** Both delete the destination first, which a kill can come between. */
  makeWayFor(destination, { overwrite = false } = {}) {
    if (!this.exists || !folders.has(destination.parent)) throw new Error('No such file or folder');
    if (destination.exists && !overwrite) throw new Error('The destination already exists');
    if (destination.exists) destination.delete();
  }
  async copy(destination, options) {
    this.makeWayFor(destination, options);
    destination.write(disk.get(this.uri));
  }
  async move(destination, options) {
    this.makeWayFor(destination, options);
    destination.write(disk.get(this.uri));
    disk.delete(this.uri);
    this.uri = destination.uri;
  }
}

let lastDocument = 0;

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    const answer = await phone.picked;
    if (answer.startsWith('ERR_')) throw Object.assign(new Error('The picker failed'), { code: answer });
    return new Directory(answer);
  }
  create({ idempotent = false, intermediates = false } = {}) {
    if (this.exists && !idempotent) throw new Error('The folder already exists');
    if (intermediates) folders.add(this.parent);
    folders.add(this.uri);
  }
  /** A document's URI need not hold its name. */
  createFile(name) {
    const file = new File(this, this.isDocument ? `document-${++lastDocument}` : name);
    if (!this.exists || file.exists) throw new Error('file could not be created');
    file.write(new Uint8Array());
    return file;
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
