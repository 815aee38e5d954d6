// expo-file-system's classes over a folder of this computer.
import * as fs from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { phone } from './phone';

class Entry {
  path: string;

  constructor(first: string | Entry, ...names: string[]) {
    this.path = join(typeof first === 'string' ? fileURLToPath(first) : first.path, ...names);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  write(content: string | Uint8Array, { encoding }: { encoding?: 'base64' } = {}) {
    fs.writeFileSync(this.path, content, { encoding });
  }
  async move(target: File, { overwrite = false } = {}) {
    if (target.exists && !overwrite) throw new Error('The destination already exists.');
    fs.renameSync(this.path, target.path);
    this.path = target.path;
  }
}

export class Directory extends Entry {
  create() {
    fs.mkdirSync(this.path, { recursive: true });
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

function systemFolder(name: string) {
  const folder = new Directory(pathToFileURL(phone.disk).href, name);
  folder.create();
  return folder;
}

export const Paths = {
  get cache() {
    return systemFolder('cache');
  },
  get document() {
    return systemFolder('documents');
  },
};
