import {
  buildDefect,
  buildDocument,
  buildRoom,
  buildTreatment,
} from '@/test/builders/documentBuilders';
import { listSigningDetails } from './signingDetails';

test('lists nothing for an empty document', () => {
  expect(listSigningDetails(buildDocument())).toEqual([]);
});

test('lists the defects of a condition report, most severe first', () => {
  const defects = [
    buildDefect({ severity: 'low', description: 'Loose tile' }),
    buildDefect({ severity: 'high', roomId: 'room-1', cause: 'leak' }),
  ];

  expect(
    listSigningDetails(buildDocument({ type: 'conditionReport', rooms: [buildRoom()], defects })),
  ).toEqual([
    {
      label: 'Defects',
      paragraphs: ['Living room (high): Leak. Blown plaster', 'General (low): Loose tile'],
    },
  ]);
});

test('lists the treatments and guarantee of a damp certificate', () => {
  const certificate = { completionDate: '2027-01-08', guaranteeYears: 20, aftercare: '' };

  expect(
    listSigningDetails(
      buildDocument({ type: 'dampCert', treatments: [buildTreatment()], certificate }),
    ),
  ).toEqual([
    {
      label: 'Treatments',
      paragraphs: ['Front wall: Injected damp-proof course · 4 m long · replastered to 1.2 m'],
    },
    { label: 'Guarantee', paragraphs: ['20 years, until 8 January 2047'] },
  ]);
});
