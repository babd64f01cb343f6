import { BRAND_COLORS } from '@/constants/theme';
import { isBlank } from '@/domain/format/text';
import { normalizeHexColor } from '@/domain/input/normalizeHexColor';
import {
  type Company,
  COMPANY_ID,
  companySchema,
  type Engineer,
  ENGINEER_ID,
  STANDARD_VAT_RATE_PERCENT,
} from './schema';

/** A company as it is being typed. Null marks a question that has no answer yet. */
export interface CompanyValues extends Omit<Company, 'isVatRegistered' | 'defaultVatRatePercent'> {
  isVatRegistered: boolean | null;
  defaultVatRatePercent: number | null;
}

/** The setup or company profile form, as it was when its logo or badge picker opened. */
export interface PendingProfileForm {
  company: CompanyValues;
  /** Null in the company profile, which has no engineer fields. */
  engineer: Engineer | null;
  /** The accreditation that the image is for, or null for the logo. */
  badgeIndex: number | null;
}

export const BLANK_COMPANY: CompanyValues = {
  id: COMPANY_ID,
  name: '',
  address: '',
  phone: '',
  email: '',
  isVatRegistered: null,
  vatNumber: '',
  showVatNumber: false,
  defaultVatRatePercent: null,
  logoPath: null,
  accreditations: [],
  brandColor: BRAND_COLORS.Navy,
};

export const BLANK_ENGINEER: Engineer = {
  id: ENGINEER_ID,
  name: '',
  qualification: '',
  savedSignature: null,
};

/** A firm that isn't VAT registered charges no VAT and prints no VAT number. */
export function getVatDefaults(
  isVatRegistered: boolean,
): Pick<Company, 'isVatRegistered' | 'showVatNumber' | 'defaultVatRatePercent'> {
  return {
    isVatRegistered,
    showVatNumber: isVatRegistered,
    defaultVatRatePercent: isVatRegistered ? STANDARD_VAT_RATE_PERCENT : 0,
  };
}

export function getCompanyNameError(name: string): string | null {
  return isBlank(name) ? 'Enter your company or trading name' : null;
}

export function getEngineerNameError(name: string): string | null {
  return isBlank(name) ? 'Enter the name of the person who signs' : null;
}

/** Expects `values` that have passed the form's validation. */
export function convertToCompany(values: CompanyValues): Company {
  return companySchema.parse({
    ...values,
    name: values.name.trim(),
    address: values.address.trim(),
    phone: values.phone.trim(),
    email: values.email.trim(),
    vatNumber: values.vatNumber.trim().toUpperCase(),
    brandColor: normalizeHexColor(values.brandColor),
  });
}

export function normalizeEngineer(engineer: Engineer): Engineer {
  return { ...engineer, name: engineer.name.trim(), qualification: engineer.qualification.trim() };
}

export function applyPickedImage(form: PendingProfileForm, imagePath: string): PendingProfileForm {
  const { company, badgeIndex } = form;
  if (badgeIndex === null) return { ...form, company: { ...company, logoPath: imagePath } };
  const accreditations = company.accreditations.map((accreditation, index) =>
    index === badgeIndex ? { ...accreditation, badgePath: imagePath } : accreditation,
  );
  return { ...form, company: { ...company, accreditations } };
}
