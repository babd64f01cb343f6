import { getBlockIndex, selectBlockIndex } from './numberingBlocks';

const buildClaim = (blockIndex, deviceId) => ({ blockIndex, deviceId });

test.each([
  [1, 0],
  [10_000, 0],
  [10_001, 1],
])('puts sequence number %i in block %i', (sequenceNumber, expectedIndex) => {
  expect(getBlockIndex(sequenceNumber)).toBe(expectedIndex);
});

test('keeps an unclaimed block', () => {
  expect(selectBlockIndex(buildClaim(0, 'b'), [buildClaim(1, 'a')])).toBe(0);
});

test('moves a joining device to the next unclaimed block, even if its id is lower', () => {
  expect(selectBlockIndex(buildClaim(0, 'a'), [buildClaim(0, 'b'), buildClaim(1, 'c')])).toBe(2);
});

test('gives a block with two claims to the lower device id', () => {
  const claims = [buildClaim(0, 'b'), buildClaim(0, 'a')];

  expect(claims.map((claim) => selectBlockIndex(claim, claims))).toEqual([1, 0]);
});
