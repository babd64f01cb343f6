import { compact, difference, isEqual, zip } from 'es-toolkit';
import type { Company } from '@/domain/company/schema';
import { formatVatRate } from '@/domain/costs/formatCosts';
import type { SingletonRecord } from './conflicts';

/** One labelled value of a record, as the user sees it. */
export interface RecordField {
  label: string;
  text?: string;
  color?: string;
  imagePaths?: string[];
}

const formatBoolean = (value: boolean): string => (value ? 'Yes' : 'No');

function listCompanyFields(company: Company): RecordField[] {
  return [
    { label: 'Company name', text: company.name },
    { label: 'Address', text: company.address },
    { label: 'Phone', text: company.phone },
    { label: 'Email', text: company.email },
    { label: 'VAT registered', text: formatBoolean(company.isVatRegistered) },
    { label: 'VAT number', text: company.vatNumber },
    { label: 'Show VAT number', text: formatBoolean(company.showVatNumber) },
    { label: 'Default VAT rate', text: formatVatRate(company.defaultVatRatePercent) },
    { label: 'Logo', imagePaths: compact([company.logoPath]) },
    {
      label: 'Accreditations',
      text: company.accreditations.map(({ name }) => name).join('\n'),
      imagePaths: compact(company.accreditations.map(({ badgePath }) => badgePath)),
    },
    { label: 'Brand colour', color: company.brandColor },
  ];
}

function listFields({ kind, value }: SingletonRecord): RecordField[] {
  switch (kind) {
    case 'company':
      return listCompanyFields(value);
    case 'engineer':
      return [
        { label: 'Name', text: value.name },
        { label: 'Qualification', text: value.qualification },
        { label: 'Saved signature', imagePaths: compact([value.savedSignature?.imagePath]) },
      ];
    case 'template':
      return [
        { label: 'Wording', text: value.wording },
        { label: 'Terms', text: value.terms },
      ];
  }
}

/** Returns `field` without the lines of text that `other` also has, unless no line would remain. */
function omitSharedLines(field: RecordField, other: RecordField): RecordField {
  if (!field.text || !other.text) return field;
  const ownLines = difference(field.text.split('\n'), other.text.split('\n'));
  return ownLines.length > 0 ? { ...field, text: ownLines.join('\n') } : field;
}

/** Returns a pair for each field in which two records of one kind differ. */
export function listDifferences(
  first: SingletonRecord,
  second: SingletonRecord,
): [RecordField, RecordField][] {
  return zip(listFields(first), listFields(second))
    .filter(([firstField, secondField]) => !isEqual(firstField, secondField))
    .map(([firstField, secondField]) => [
      omitSharedLines(firstField, secondField),
      omitSharedLines(secondField, firstField),
    ]);
}
