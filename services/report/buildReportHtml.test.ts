import { mapValues } from 'es-toolkit';
import { HOUSE_CONDITION_REPORT } from '@/dev/samples/jobs/conditionReports';
import { buildDampCertificate } from '@/dev/samples/jobs/dampCertificate';
import { FLAT_SURVEY } from '@/dev/samples/jobs/flatSurvey';
import { TERRACE_SURVEY } from '@/dev/samples/jobs/terraceSurvey';
import {
  EXTRACT_FAN_CERTIFICATE,
  HEAT_RECOVERY_CERTIFICATE,
} from '@/dev/samples/jobs/ventilationCertificates';
import { documentTypeSchema } from '@/domain/document/documentTypes';
import { buildCompany } from '@/test/builders/catalogBuilders';
import {
  buildDefect,
  buildPhoto,
  buildRoom,
  buildSignature,
} from '@/test/builders/documentBuilders';
import {
  getReportHtml,
  getReportText,
  listImageSources,
  listSectionTitles,
} from '@/test/support/reportText';

/** The string fields that hold an identifier, an enumeration or a date. All others hold typed text. */
const CODED_FIELD_PATTERN =
  /^(id|type|kind|scale|cause|severity|system|installType|roomKind|direction|inputUnit|exteriorElement|plan|dampTypes|ventilation|annotations)$|(Id|Path|At|Date|Checklist)$/;

/** Returns `content` with a distinct piece of markup in each text field, and those texts. */
function fillTextFields(content) {
  const texts = [];
  const fillValue = (value, key = '') => {
    if (value === null || CODED_FIELD_PATTERN.test(key)) return value;
    if (Array.isArray(value)) return value.map((item) => fillValue(item));
    if (typeof value === 'object') return mapValues(value, fillValue);
    if (typeof value !== 'string') return value;
    texts.push(`<b>${key}&${texts.length}</b>`);
    return texts.at(-1);
  };
  return { content: fillValue(content), texts };
}

test.each([
  ['a house survey', TERRACE_SURVEY],
  ['a survey with a fan test', FLAT_SURVEY],
  ['a damp certificate', buildDampCertificate(new Date(2027, 0, 8))],
  ['an extract fan certificate', EXTRACT_FAN_CERTIFICATE],
  ['a heat recovery certificate', HEAT_RECOVERY_CERTIFICATE],
  ['a condition report', HOUSE_CONDITION_REPORT],
])('prints every text field of %s as typed', (_name, job) => {
  const photos = job.photos.map(({ imageName, ...photo }) =>
    buildPhoto({ id: imageName, ...photo }),
  );
  const { content, texts } = fillTextFields({ findings: '', ...job.content, photos });

  const reportText = getReportText({ type: job.type, ...content });

  expect(texts.filter((text) => !reportText.includes(text))).toEqual([]);
});

test.each(documentTypeSchema.options)('omits the empty sections of a %s', (type) => {
  expect(listSectionTitles(getReportHtml({ type }))).toEqual([
    'Declaration',
    'Terms and conditions',
  ]);
});

test('omits blank terms', () => {
  const html = getReportHtml({}, { template: { wording: '', terms: ' \n' } });

  expect(listSectionTitles(html)).toEqual(['Declaration']);
});

test('keeps typed line breaks', () => {
  expect(getReportHtml({ recommendations: 'Tŷ Gwyn\nŁukasz' })).toContain(
    '<span class="typed">Tŷ Gwyn\nŁukasz</span>',
  );
});

describe('letterhead', () => {
  test('prints the company details', () => {
    const company = buildCompany({ accreditations: [{ name: 'Sample Guild', badgePath: null }] });

    expect(getReportText({}, { company })).toContain(
      'Example Damp Ltd Sample Guild 1 Sample Street, York YO1 7HH 01632 960123 · office@example.com VAT GB 999 9999 73',
    );
  });

  test('prints the logo and the badges', () => {
    const company = buildCompany({
      logoPath: 'branding/logo.png',
      accreditations: [{ name: 'Sample Guild', badgePath: 'branding/badge.png' }],
    });

    expect(listImageSources(getReportHtml({}, { company }))).toEqual([
      'branding/logo.png',
      'branding/badge.png',
    ]);
  });
});

describe('photos', () => {
  test.each(['dampSurvey', 'conditionReport'])('prints each photo of a %s once', (type) => {
    const html = getReportHtml({
      type,
      rooms: [buildRoom()],
      defects: [buildDefect({ roomId: 'room-1' })],
      coverPhotoId: 'a',
      photos: [
        buildPhoto({ id: 'a' }),
        buildPhoto({ id: 'b', roomId: 'room-1', defectId: 'defect-1' }),
        buildPhoto({ id: 'c', roomId: 'room-1' }),
        buildPhoto({ id: 'd' }),
      ],
    });

    expect(listImageSources(html)).toEqual([
      'photos/a-print.jpg',
      'photos/b-print.jpg',
      'photos/c-print.jpg',
      'photos/d-print.jpg',
    ]);
  });

  test('repeats a cover photo beside its defect from its thumbnail', () => {
    const html = getReportHtml({
      defects: [buildDefect()],
      coverPhotoId: 'a',
      photos: [buildPhoto({ id: 'a', defectId: 'defect-1' })],
    });

    expect(listImageSources(html)).toEqual(['photos/a-print.jpg', 'photos/a-thumbnail.jpg']);
  });

  test.each([
    ['short', 'Cracked.'],
    ['long', 'Cracked. '.repeat(500)],
  ])('prints all the photos of a defect with %s text', (_length, description) => {
    const photos = ['a', 'b', 'c'].map((id) => buildPhoto({ id, defectId: 'defect-1' }));

    expect(
      listImageSources(getReportHtml({ defects: [buildDefect({ description })], photos })),
    ).toHaveLength(3);
  });
});

describe('declaration', () => {
  test('prints a customer signature that the type does not require', () => {
    const signatures = [buildSignature({ role: 'customer', signerName: 'J. Example' })];

    expect(getReportText({ signatures })).toContain('J. Example Customer · 8 January 2027');
  });

  test('shows the signatures that a draft still lacks', () => {
    expect(getReportText({ type: 'dampCert' })).toContain(
      'Not yet signed Engineer Not yet signed Customer',
    );
  });
});
