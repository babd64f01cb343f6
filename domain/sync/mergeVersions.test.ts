import { buildDocument } from '@/test/builders/documentBuilders';
import { mergeVersions } from './mergeVersions';

/** `content` is null for a tombstone. `editVector` differs from `vector` after a merge or a renumbering. */
function buildVersion(versionId, vector, content, editVector = vector) {
  return {
    kind: 'document',
    id: 'document-1',
    versionId,
    vector,
    edit: { id: versionId, vector: editVector, documentCount: 1 },
    record: content && { kind: 'document', value: buildDocument(content) },
  };
}

const ISSUED = {
  status: 'issued',
  issuedPdf: { path: 'reports/a.pdf', pageCount: 1, sizeBytes: 1 },
};

test('takes a newer version as it is', () => {
  const local = buildVersion('old', { a: 1 }, { findings: 'Older and longer' });
  const incoming = buildVersion('new', { a: 1, b: 1 }, { findings: 'Newer' });

  expect(mergeVersions(local, incoming, 'merged')).toEqual({ merged: incoming, loser: null });
});

test('gives the merge of concurrent edits a new id and both vectors', () => {
  const local = buildVersion('first', { a: 2 }, { findings: 'First' });
  const incoming = buildVersion('second', { a: 1, b: 1 }, { findings: 'Second' });

  expect(mergeVersions(local, incoming, 'merged').merged).toMatchObject({
    versionId: 'merged',
    vector: { a: 2, b: 1 },
  });
});

test.each([
  ['an edit over a deletion', {}, null],
  ['an issued document over a draft', ISSUED, { findings: 'x'.repeat(500) }],
  ['a void document over an issued one', { ...ISSUED, status: 'void' }, ISSUED],
])('prefers %s on both devices', (_description, winningContent, losingContent) => {
  const winner = buildVersion('first', { a: 1 }, winningContent);
  const loser = buildVersion('second', { b: 1 }, losingContent);

  expect(mergeVersions(winner, loser, 'merged').loser).toBe(loser);
  expect(mergeVersions(loser, winner, 'merged').loser).toBe(loser);
});

test('finds no conflict between concurrent versions with the same content', () => {
  const local = buildVersion('first', { a: 1 }, { saveToken: 'token-1' });
  const incoming = buildVersion('second', { b: 1 }, { saveToken: 'token-2' });

  expect(mergeVersions(local, incoming, 'merged').loser).toBeNull();
});

test('lets an edit replace a concurrent renumbering without a conflict', () => {
  const renumbered = buildVersion(
    'renumbered',
    { a: 1, b: 1 },
    { findings: 'Older and longer' },
    { a: 1 },
  );
  const edited = buildVersion('edited', { a: 2 }, { findings: 'Newer' });

  expect(mergeVersions(renumbered, edited, 'merged')).toMatchObject({
    merged: { record: edited.record },
    loser: null,
  });
});

test('does not report a loser that arrives a second time', () => {
  const loser = buildVersion('second', { b: 1 }, {});
  const { merged } = mergeVersions(buildVersion('first', { a: 1 }, ISSUED), loser, 'merged');

  expect(mergeVersions(merged, loser, 'merged-again')).toEqual({ merged, loser: null });
});
