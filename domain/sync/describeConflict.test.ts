import { buildDocument } from '@/test/builders/documentBuilders';
import { describeConflict } from './describeConflict';

const buildSubject = (overrides) => ({ kind: 'document', value: buildDocument(overrides) });

test('names a document by its reference and address', () => {
  const conflict = {
    detail: { type: 'deletionReverted' },
    subjects: [buildSubject({ propertyLine1: '14 Example Terrace' })],
  };

  expect(describeConflict(conflict).title).toBe('DS-0001 · 14 Example Terrace');
});

test.each([
  ['draft', 'draft', 'Changed on two devices'],
  ['issued', 'draft', 'Its draft is kept as DS-0002'],
  ['issued', 'issued', 'Issued on two devices'],
])(
  'describes an original with status %s and a copy with status %s',
  (originalStatus, copyStatus, expectedSummary) => {
    const subjects = [
      buildSubject({ status: originalStatus }),
      buildSubject({ status: copyStatus, sequenceNumber: 2 }),
    ];

    expect(describeConflict({ detail: { type: 'copied' }, subjects }).summary).toBe(
      expectedSummary,
    );
  },
);
