import { storeIssuedDocument } from '@/test/builders/storedDocuments';
import { createTestServices } from '@/test/support/createTestServices';

const mockOnLibraryLoad = jest.fn();

jest.mock('@cantoo/pdf-lib', () => {
  mockOnLibraryLoad();
  return jest.requireActual('@cantoo/pdf-lib');
});

test('loads pdf-lib for the first PDF and not at launch', async () => {
  const { services } = await createTestServices();
  expect(mockOnLibraryLoad).not.toHaveBeenCalled();

  await storeIssuedDocument(services);

  expect(mockOnLibraryLoad).toHaveBeenCalledTimes(1);
});
