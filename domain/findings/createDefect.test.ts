import { buildPhoto } from '@/test/builders/documentBuilders';
import { createDefect, isDefectEmpty } from './createDefect';

const NEW_DEFECT = createDefect('defect-1', { roomId: 'room-1' });

test('a new defect is empty', () => {
  expect(isDefectEmpty(NEW_DEFECT, [buildPhoto()])).toBe(true);
});

test.each([{ cause: 'leak' }, { description: 'Stain' }, { action: 'Repair' }])(
  'a defect with %j is not empty',
  (fields) => {
    expect(isDefectEmpty({ ...NEW_DEFECT, ...fields }, [])).toBe(false);
  },
);

test('a defect with only a photo is not empty', () => {
  expect(isDefectEmpty(NEW_DEFECT, [buildPhoto({ defectId: 'defect-1' })])).toBe(false);
});
