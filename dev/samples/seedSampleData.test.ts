import { documentSchema } from '@/domain/document/schema';
import { EMPTY_DOCUMENT_FILTER } from '@/services/database/documentListRepository';
import { createTestServices } from '@/test/support/createTestServices';
import { uniq } from 'es-toolkit';
import { seedSampleData } from './seedSampleData';

let documents;

beforeAll(async () => {
  const { services } = await createTestServices();
  await seedSampleData(services);
  const summaries = await services.documents.listDocuments(EMPTY_DOCUMENT_FILTER);
  documents = await Promise.all(summaries.map(({ id }) => services.documents.getDocument(id)));
});

test.each(['draft', 'issued'])('stores every type with status %s', (status) => {
  const types = documents.filter((document) => document.status === status).map(({ type }) => type);

  expect(uniq(types).sort()).toEqual(['conditionReport', 'dampCert', 'dampSurvey', 'ventCert']);
});

test('stores only documents that backup and sync can validate', () => {
  expect(
    documents.flatMap((document) => documentSchema.safeParse(document).error?.issues ?? []),
  ).toEqual([]);
});
