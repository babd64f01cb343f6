import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import type { FilePicker } from '@/services/device/filePicker';
import { hasErrorCode } from './hasErrorCode';

export function createExpoFilePicker(): FilePicker {
  return {
    async pickFile() {
      // A backup has no registered type, and can be too large to copy into the cache.
      const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
      if (result.canceled) return null;
      const [{ uri, name }] = result.assets;
      return { uri, name };
    },
    async exportFile(sourceUri) {
      try {
        await new File(sourceUri).copy(await Directory.pickDirectoryAsync(), { overwrite: true });
        return 'exported';
      } catch (error) {
        if (hasErrorCode(error, /_CANCELLED$/)) return 'cancelled';
        throw error;
      }
    },
  };
}
