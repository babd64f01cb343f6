import {
  buildCostLine,
  buildDefect,
  buildDocument,
  buildRoom,
} from '@/test/builders/documentBuilders';
import { listSigningSections } from './signingSections';

function listSections(content, template = { wording: '', terms: '' }) {
  return listSigningSections(buildDocument(content), template);
}

test('lists only the wording and terms of an empty document', () => {
  expect(listSections({}, { wording: 'I inspected it.', terms: 'Pay in 14 days.' })).toEqual([
    { title: 'Engineer’s declaration', entries: [{ text: 'I inspected it.' }] },
    { title: 'Terms and conditions', entries: [{ text: 'Pay in 14 days.' }] },
  ]);
});

test('lists the defects of a condition report, most severe first', () => {
  const defects = [
    buildDefect({ severity: 'low', description: 'Loose tile' }),
    buildDefect({ severity: 'high', roomId: 'room-1', cause: 'leak' }),
  ];

  const [section] = listSections({ type: 'conditionReport', rooms: [buildRoom()], defects });

  expect(section.entries).toEqual([
    { heading: 'Living room · Leak', value: 'High', text: 'Blown plaster' },
    { heading: 'General', value: 'Low', text: 'Loose tile' },
  ]);
});

test('lists the VAT after the cost lines', () => {
  const [section] = listSections({ costLines: [buildCostLine()] });

  expect(section.entries).toEqual([
    { heading: 'Replastering', value: '£100.00', text: '1 × £100.00' },
    { heading: 'VAT at 20 %', value: '£20.00' },
  ]);
});

test('states the guarantee of a damp certificate with its expiry', () => {
  const certificate = { completionDate: '2027-01-08', guaranteeYears: 20, aftercare: '' };

  expect(listSections({ type: 'dampCert', certificate })).toEqual([
    { title: 'Guarantee', entries: [{ text: '20 years, until 8 January 2047' }] },
  ]);
});
