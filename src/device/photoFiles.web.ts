import type { PhotoFiles } from './photoFiles';

/** The browser's Cache API stands in for a folder. */
export function photoFilesOf(accountId: string): PhotoFiles {
  const cacheName = `photos/${accountId}`;
  const folder = (): Promise<Cache> => caches.open(cacheName);
  /** An object URL holds its file until it is revoked, so each file gets only one. */
  const uris = new Map<string, string>();

  async function read(name: string): Promise<Blob | undefined> {
    return (await caches.match(`/${name}`, { cacheName }))?.blob();
  }

  async function write(name: string, content: BodyInit): Promise<void> {
    const headers = { 'content-type': 'image/jpeg' };
    await (await folder()).put(`/${name}`, new Response(content, { headers }));
  }

  function forget(name: string): void {
    URL.revokeObjectURL(uris.get(name) ?? '');
    uris.delete(name);
  }

  return {
    async adopt(name, uri) {
      await write(name, await (await fetch(uri)).blob());
      uris.set(name, uri);
    },
    save: write,
    async uriOf(name) {
      const file = !uris.has(name) && (await read(name));
      if (file) uris.set(name, URL.createObjectURL(file));
      return uris.get(name) ?? null;
    },
    async formPart(name) {
      const file = await read(name);
      if (!file) throw new Error('The browser no longer holds this photo.');
      return file;
    },
    async names() {
      const requests = await (await folder()).keys();
      return requests.map(({ url }) => new URL(url).pathname.slice(1));
    },
    async remove(name) {
      forget(name);
      await (await folder()).delete(`/${name}`);
    },
    async erase() {
      [...uris.keys()].forEach(forget);
      await caches.delete(cacheName);
    },
  };
}
