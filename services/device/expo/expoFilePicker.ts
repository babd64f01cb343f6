import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { PICKED_FILE_DIRECTORY, type FilePicker } from '@/services/device/filePicker';
import type { FileStore } from '@/services/device/fileStore';
import { hasErrorCode } from './hasErrorCode';

export function createExpoFilePicker(fileStore: FileStore): FilePicker {
  return {
    async pickFile() {
      // A backup has no registered type, and can be too large to copy into the cache.
      const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
      if (result.canceled) return null;
      const [{ uri, name }] = result.assets;
      if (Platform.OS !== 'ios') return { uri, name };

      // iOS returns a copy that it deletes after about a minute, while a recovery code is being typed.
      const cacheUri = fileStore.getCacheUri(`${PICKED_FILE_DIRECTORY}/${name}`);
      await fileStore.moveFile(uri, cacheUri);
      return { uri: cacheUri, name };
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
