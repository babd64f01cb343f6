import { requireOptionalNativeModule } from 'expo';
import { createExpoSyncStore } from './expoSyncStore';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

function createStore(nativeModule) {
  requireOptionalNativeModule.mockReturnValue(nativeModule);
  return createExpoSyncStore();
}

function listFiles(overrides) {
  const listing = {
    localPaths: [],
    queryPaths: [],
    notUploadedPaths: [],
    uploadErrorCodes: [],
    ...overrides,
  };
  return createStore({ listFiles: async () => listing }).listFiles();
}

test('is null where the native module does not exist', () => {
  expect(createStore(null)).toBeNull();
});

test('lists a file that the metadata query has not reported as a pending upload', async () => {
  expect(
    await listFiles({ localPaths: ['new', 'shared'], queryPaths: ['shared', 'remote'] }),
  ).toEqual({
    paths: ['new', 'shared', 'remote'],
    pendingUploadPaths: ['new'],
    uploadFault: null,
  });
});

test('lists a file that the metadata query reports as not uploaded as a pending upload', async () => {
  const listing = await listFiles({
    localPaths: ['new'],
    queryPaths: ['new'],
    notUploadedPaths: ['new'],
  });

  expect(listing.pendingUploadPaths).toEqual(['new']);
});

test.each([
  [[4355], 'unreachable'],
  [[4355, 4354], 'full'],
])('reports the upload error codes %j as %s', async (uploadErrorCodes, expectedFault) => {
  expect((await listFiles({ uploadErrorCodes })).uploadFault).toBe(expectedFault);
});

test.each([
  ['ERR_SIGNED_OUT', 'signedOut'],
  ['ERR_ACCOUNT_CHANGED', 'accountChanged'],
])('converts the native error %s to the fault %s', async (code, expectedFault) => {
  const store = createStore({ openAccount: () => Promise.reject({ code }) });

  await expect(store.openAccount('token')).rejects.toMatchObject({ fault: expectedFault });
});
