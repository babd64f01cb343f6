import type { FileStore } from '@/services/device/fileStore';
import type { ShareSheet } from '@/services/device/shareSheet';
import { assertFileExists, getFileName } from './fileUris';

export interface FakeShareSheet extends ShareSheet {
  sharedFiles: { uri: string; name: string; kind: 'pdf' | 'backup' }[];
}

export function createFakeShareSheet(fileStore: FileStore): FakeShareSheet {
  const sharedFiles: FakeShareSheet['sharedFiles'] = [];
  let isOpen = false;

  return {
    sharedFiles,
    async shareFile(uri, kind) {
      if (isOpen) throw new Error('Another share request is being processed now.');
      isOpen = true;
      try {
        await assertFileExists(fileStore, uri);
        sharedFiles.push({ uri, name: getFileName(uri), kind });
      } finally {
        isOpen = false;
      }
    },
  };
}
