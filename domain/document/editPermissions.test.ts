import {
  buildCostLine,
  buildDocument,
  buildPhoto,
  buildSignature,
} from '@/test/builders/documentBuilders';
import { getEditRefusal } from './editPermissions';

describe('after the customer has signed', () => {
  const document = buildDocument({
    signatures: [buildSignature({ role: 'customer', editableFields: ['postcode'] })],
  });

  test.each([
    ['a contact detail', { kind: 'updateFields', changes: { customerEmail: 'j@example.com' } }],
    [
      'a required field that was blank',
      { kind: 'updateFields', changes: { postcode: 'YO10 4AB' } },
    ],
    ['the signature of the engineer', { kind: 'addSignature', signature: buildSignature() }],
  ])('accepts %s', (_name, edit) => {
    expect(getEditRefusal(document, edit)).toBeNull();
  });

  test.each([
    ['the findings', { kind: 'updateFields', changes: { findings: 'Changed' } }],
    [
      'a required field that was filled in',
      { kind: 'updateFields', changes: { customerName: 'Changed' } },
    ],
    ['a cost line', { kind: 'saveItem', list: 'costLines', item: buildCostLine() }],
  ])('refuses a change to %s', (_name, edit) => {
    expect(getEditRefusal(document, edit)).toBe(
      'The customer has signed this document. Tap Edit to change it.',
    );
  });
});

test('refuses a contact detail on an issued document', () => {
  const edit = { kind: 'updateFields', changes: { customerEmail: 'j@example.com' } };

  expect(getEditRefusal(buildDocument({ status: 'issued' }), edit)).toBe(
    'This document has been issued, so it can’t be changed.',
  );
});

test('refuses the 51st photo', () => {
  const photos = Array.from({ length: 50 }, (_, index) => buildPhoto({ id: `photo-${index}` }));
  const edit = { kind: 'saveItem', list: 'photos', item: buildPhoto({ id: 'extra' }) };

  expect(getEditRefusal(buildDocument({ photos }), edit)).toBe(
    'A document can hold up to 50 photos.',
  );
});

test('refuses an Undo that would restore a 51st photo', () => {
  const photos = Array.from({ length: 50 }, (_, index) => buildPhoto({ id: `photo-${index}` }));
  const source = buildDocument({ photos: [buildPhoto({ id: 'removed' })] });
  const edit = { kind: 'restoreItem', list: 'photos', id: 'removed', source };

  expect(getEditRefusal(buildDocument({ photos }), edit)).toBe(
    'A document can hold up to 50 photos.',
  );
});

test.each([
  ['rooms', 100, 'A document can hold up to 100 rooms.'],
  ['readings', 2_000, 'A document can hold up to 2,000 readings.'],
  ['defects', 500, 'A document can hold up to 500 findings.'],
  ['fans', 100, 'A document can hold up to 100 fans.'],
  ['treatments', 200, 'A document can hold up to 200 treatments.'],
  ['costLines', 500, 'A document can hold up to 500 cost lines.'],
])('refuses more %s than %i', (list, itemCount, expectedRefusal) => {
  const items = Array.from({ length: itemCount }, (_, index) => ({ id: `item-${index}` }));
  const edit = { kind: 'saveItem', list, item: { id: 'extra' } };

  expect(getEditRefusal(buildDocument({ [list]: items }), edit)).toBe(expectedRefusal);
});
