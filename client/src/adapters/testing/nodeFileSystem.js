// The part of expo-file-system that the adapters use, on a temporary directory. Like the native module, it throws
// for a missing parent directory, an existing destination and the deletion of a missing path.
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

class FileSystemEntry {
  constructor(parent, ...names) {
    this.path = path.join(parent.path ?? parent.replace("file://", ""), ...names);
    this.uri = `file://${this.path}`;
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class Directory extends FileSystemEntry {
  create({ idempotent = false } = {}) {
    if (!idempotent || !this.exists) fs.mkdirSync(this.path);
  }
}

class File extends FileSystemEntry {
  get extension() {
    return path.extname(this.path);
  }

  create({ overwrite = false } = {}) {
    fs.writeFileSync(this.path, "", { flag: overwrite ? "w" : "wx" });
  }

  write(content) {
    fs.writeFileSync(this.path, content);
  }

  text() {
    return fs.promises.readFile(this.path, "utf8");
  }

  copy(destination) {
    return fs.promises.copyFile(this.path, destination.path, fs.constants.COPYFILE_EXCL);
  }
}

const Paths = {};

beforeEach(() => {
  for (const name of ["cache", "document"]) {
    Paths[name] = new Directory(fs.mkdtempSync(path.join(os.tmpdir(), `kickwatt-${name}-`)));
  }
});

afterEach(() => Object.values(Paths).forEach((directory) => directory.delete()));

module.exports = { Directory, File, Paths };
