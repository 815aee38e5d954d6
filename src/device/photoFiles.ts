import { Directory, File, Paths } from 'expo-file-system';

/** One account's photos. They are known by name only, since iOS moves the folder at each update. */
export type PhotoFiles = {
  /** Takes over a temporary file. */
  adopt(name: string, uri: string): Promise<void>;
  save(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** What an image can show, or null if there is no such file. */
  uriOf(name: string): Promise<string | null>;
  /** The file as this platform's FormData takes it. */
  formPart(name: string): Promise<Blob | { uri: string; name: string; type: string }>;
  names(): Promise<string[]>;
  remove(name: string): Promise<void>;
  erase(): Promise<void>;
};

export function photoFilesOf(accountId: string): PhotoFiles {
  // Not the cache, which the system empties when it likes.
  const folder = new Directory(Paths.document, 'photos', accountId);

  async function moveIn(name: string, file: File): Promise<void> {
    folder.create({ intermediates: true, idempotent: true });
    await file.move(new File(folder, name), { overwrite: true });
  }

  return {
    adopt: (name, uri) => moveIn(name, new File(uri)),
    async save(name, bytes) {
      // Written aside first, so that a full disk cannot leave half a photo under its name.
      const aside = new File(Paths.cache, name);
      aside.write(bytes);
      await moveIn(name, aside);
    },
    async uriOf(name) {
      const file = new File(folder, name);
      return file.exists ? file.uri : null;
    },
    formPart: async (name) => ({ uri: new File(folder, name).uri, name, type: 'image/jpeg' }),
    names: async () => (folder.exists ? folder.list().map((file) => file.name) : []),
    async remove(name) {
      const file = new File(folder, name);
      if (file.exists) file.delete();
    },
    async erase() {
      if (folder.exists) folder.delete();
    },
  };
}
