import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import { printToFileAsync } from 'expo-print';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { createExpoFilePicker } from './expoFilePicker';
import { createExpoImagePicker } from './expoImagePicker';
import { createExpoLocationProvider } from './expoLocationProvider';
import { createExpoPrinter } from './expoPrinter';
import { openExpoSqlConnection } from './expoSqlConnection';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-location');
jest.mock('expo-print');
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('gives the printer A4 and only the margins that this system reads', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///report.pdf' });
  const marginsPt = { top: 1, right: 2, bottom: 3, left: 4 };

  await createExpoPrinter().printToPdf({ html: '<head></head>', marginsPt });

  expect(printToFileAsync).toHaveBeenCalledWith({
    width: 595,
    height: 842,
    ...Platform.select({
      ios: { html: '<head></head>', margins: marginsPt },
      android: {
        html: '<head><style>@page { size: A4; margin: 1pt 2pt 3pt 4pt; }</style></head>',
        textZoom: 100,
      },
    }),
  });
});

test('moves a picked file to the cache on iOS only', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///Inbox/a', name: 'a' }] });
  const fileStore = { getCacheUri: (path) => `file:///cache/${path}`, moveFile: jest.fn() };

  const { uri } = await createExpoFilePicker(fileStore).pickFile();

  expect({ uri, moves: fileStore.moveFile.mock.calls }).toEqual(
    Platform.select({
      ios: {
        uri: 'file:///cache/picked/a',
        moves: [['file:///Inbox/a', 'file:///cache/picked/a']],
      },
      android: { uri: 'file:///Inbox/a', moves: [] },
    }),
  );
});

test('does not open the camera without permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await createExpoImagePicker().takePhoto()).toEqual({ status: 'denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('reads a permission error of the library as a denial', async () => {
  ImagePicker.launchImageLibraryAsync.mockRejectedValue(
    Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
  );

  expect(await createExpoImagePicker().pickImages(5)).toEqual({ status: 'denied' });
});

test('returns no pending images after a pick that ended in an error', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_FAILED', message: 'Failed' });

  expect(await createExpoImagePicker().getPendingImages()).toEqual([]);
});

test.each([{ ios: { accuracy: 'reduced' } }, { android: { accuracy: 'coarse' } }])(
  'reads the location permission %j as approximate',
  async (details) => {
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...details });

    expect(await createExpoLocationProvider().requestPermission()).toBe('approximate');
  },
);

test('reports the error of a statement, and not that of finalising it', async () => {
  openDatabaseAsync.mockResolvedValue({
    prepareAsync: async () => ({
      executeForRawResultAsync: () => Promise.reject(new Error('database or disk is full')),
      finalizeAsync: () => Promise.reject(new Error('finalize failed')),
    }),
  });
  const connection = await openExpoSqlConnection();

  await expect(connection.queryRows('DELETE FROM photos', [])).rejects.toThrow('disk is full');
});
