import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { toSafeFileName } from '@/utils/fileNames';

import type { FileDescriptor, FileService, LocalFile } from '../types';

declare global {
  interface FormData {
    /** React Native streams a part of this shape from the file at `uri`. */
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
}

const DIRECTORY_NAME = 'attachments';
const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** A persisted file has a relative `uri`, because iOS moves the app's container on update. */
function resolveFile({ uri }: LocalFile): File {
  return uri.startsWith(DIRECTORY_NAME) ? new File(Paths.document, uri) : new File(uri);
}

async function resolveCachedFile({ cacheKey, name }: FileDescriptor): Promise<File> {
  const keyDigest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, cacheKey);
  return new File(Paths.cache, DIRECTORY_NAME, keyDigest, toSafeFileName(name));
}

function toLocalFile({ uri, size }: File, { name, contentType }: FileDescriptor): LocalFile {
  return { uri, size, name, contentType };
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

function shareFile(file: LocalFile): Promise<void> {
  return shareAsync(resolveFile(file).uri, { mimeType: file.contentType, dialogTitle: file.name });
}

export const files: FileService = {
  async pick() {
    const { assets } = await getDocumentAsync({ multiple: true });
    return (assets ?? []).map((asset) => ({
      uri: asset.uri,
      name: asset.name,
      contentType: asset.mimeType ?? 'application/octet-stream',
      size: asset.size ?? new File(asset.uri).size,
    }));
  },
  async persist(file) {
    const persistedFile = { ...file, uri: `${DIRECTORY_NAME}/${randomUUID()}` };
    new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
    await resolveFile(file).copy(resolveFile(persistedFile));
    return persistedFile;
  },
  remove: async (file) => deleteIfExists(resolveFile(file)),
  async createUploadForm(file) {
    const form = new FormData();
    form.append('file', { uri: resolveFile(file).uri, name: file.name, type: file.contentType });
    return form;
  },
  async findCached(descriptor) {
    const file = await resolveCachedFile(descriptor);
    return file.exists ? toLocalFile(file, descriptor) : null;
  },
  async saveToCache(descriptor, content) {
    const file = await resolveCachedFile(descriptor);
    file.create({ intermediates: true, overwrite: true });
    file.write(new Uint8Array(content));
    return toLocalFile(file, descriptor);
  },
  async open(file) {
    // On iOS the share sheet previews the file and lists the apps that open it.
    if (Platform.OS === 'ios') {
      return shareFile(file);
    }
    await startActivityAsync('android.intent.action.VIEW', {
      data: resolveFile(file).contentUri,
      type: file.contentType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  },
  share: shareFile,
  async removeAll() {
    deleteIfExists(new Directory(Paths.document, DIRECTORY_NAME));
    deleteIfExists(new Directory(Paths.cache, DIRECTORY_NAME));
    deleteIfExists(new Directory(Paths.cache, 'DocumentPicker'));
  },
};
