import type { FileDescriptor, FileService, LocalFile } from '@/platform/types';

const CACHE_NAME = 'clearday-files';

async function writeBlob(uri: string, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(uri, new Response(blob));
}

async function readBlob({ uri }: LocalFile): Promise<Blob> {
  const response = uri.startsWith('blob:') ? await fetch(uri) : await caches.match(uri);
  if (!response) {
    throw new Error(`No file is stored at ${uri}.`);
  }
  return response.blob();
}

function toCachedFile({ cacheKey, name, contentType }: FileDescriptor, size: number): LocalFile {
  return { uri: `/cached/${encodeURIComponent(cacheKey)}`, name, contentType, size };
}

function toPickedFile(file: File): LocalFile {
  const contentType = file.type || 'application/octet-stream';
  return { uri: URL.createObjectURL(file), name: file.name, contentType, size: file.size };
}

async function downloadFile(file: LocalFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await readBlob(file));
  link.download = file.name;
  link.click();
}

/** Stores files in the Cache API. Opening or sharing a file downloads it. */
export const files: FileService = {
  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        multiple: true,
      });
      input.onchange = () => resolve(Array.from(input.files ?? [], toPickedFile));
      input.oncancel = () => resolve([]);
      input.click();
    }),
  async persist(file) {
    const uri = `/persisted/${crypto.randomUUID()}`;
    await writeBlob(uri, await readBlob(file));
    return { ...file, uri };
  },
  async remove({ uri }) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(uri);
  },
  async createUploadForm(file) {
    const form = new FormData();
    form.append('file', await readBlob(file), file.name);
    return form;
  },
  async findCached(descriptor) {
    const response = await caches.match(toCachedFile(descriptor, 0).uri);
    return response ? toCachedFile(descriptor, (await response.blob()).size) : null;
  },
  async saveToCache(descriptor, content) {
    const file = toCachedFile(descriptor, content.byteLength);
    await writeBlob(file.uri, new Blob([content], { type: file.contentType }));
    return file;
  },
  open: downloadFile,
  share: downloadFile,
  async removeAll() {
    await caches.delete(CACHE_NAME);
  },
};
