import type { FilePicker } from '@/services/device/filePicker';
import type { FileStore } from '@/services/device/fileStore';
import { getFileName } from './fileUris';

export interface FakeFilePicker extends FilePicker {
  /** The file that the user picks. Null cancels the picker. */
  selectedUri: string | null;
  isExportCancelled: boolean;
  /** The copies that `exportFile` wrote. */
  exportedUris: string[];
}

export function createFakeFilePicker(fileStore: FileStore): FakeFilePicker {
  const picker: FakeFilePicker = {
    selectedUri: null,
    isExportCancelled: false,
    exportedUris: [],
    async pickFile() {
      const uri = picker.selectedUri;
      return uri === null ? null : { uri, name: getFileName(uri) };
    },
    async exportFile(sourceUri) {
      if (picker.isExportCancelled) return 'cancelled';
      const destinationUri = fileStore.getCacheUri(`UserDirectory/${getFileName(sourceUri)}`);
      await fileStore.copyFile(sourceUri, destinationUri);
      picker.exportedUris.push(destinationUri);
      return 'exported';
    },
  };
  return picker;
}
