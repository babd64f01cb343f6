import type { DocumentType } from '@/domain/document/documentTypes';
import type { TemplateText } from './schema';

const RELIANCE_CLAUSE =
  'Use of this document. It is prepared for the customer named in it, for the stated property only, and should be read as a whole. No one else may rely on it without our written agreement.';
const ACCESS_CLAUSE =
  'Areas not inspected. Unless stated, we did not move furniture, lift floor coverings or open up the structure. We cannot say that covered, unexposed or inaccessible parts are free from defects.';
const ESTIMATE_CLAUSE =
  'Estimates. Any costs are estimates based on what could be seen, and are not a fixed quotation. Opening up may reveal further work, which we would agree with you first.';
const RIGHTS_CLAUSE = 'Your rights. Nothing in these terms affects your statutory rights.';

function numberClauses(clauses: string[]): string {
  return clauses.map((clause, index) => `${index + 1}. ${clause}`).join('\n\n');
}

/** The wording claims no compliance, accreditation or guarantee: those come only from the user. */
export const DEFAULT_TEMPLATES: Record<DocumentType, TemplateText> = {
  dampSurvey: {
    wording:
      'I inspected the accessible parts of the property on the date shown. This report records what I saw and measured, and gives my opinion of the likely causes and of the work needed.',
    terms: numberClauses([
      'Scope. This is an inspection for dampness in the areas described. It is not a structural survey, a valuation or a test for asbestos or other hazardous materials.',
      ACCESS_CLAUSE,
      'Readings. Readings show conditions at the time of the visit. Dampness varies with the weather and the season, and further tests or monitoring may be needed to confirm a cause.',
      ESTIMATE_CLAUSE,
      'Consents. Work to a party wall, a listed building or a leasehold property may need notice or consent, which the owner should arrange before it begins.',
      RELIANCE_CLAUSE,
      RIGHTS_CLAUSE,
    ]),
  },
  dampCert: {
    wording:
      'I certify that the work described in this certificate was carried out at the property shown. The certificate applies only to the areas listed.',
    terms: numberClauses([
      'Scope. This certificate records the work described in it. It does not cover untreated areas, or dampness from another source such as a leak, a flood or defective rainwater goods.',
      'Guarantee. A guarantee applies only where a period is stated in this certificate. It runs from the completion date and covers the listed work only.',
      'Drying. Walls dry gradually after treatment, and thick walls can take many months. Some salts or staining may appear meanwhile. Use only breathable finishes until the wall is dry.',
      'Maintenance. Treatment relies on roofs, gutters, drains, pointing and plumbing being kept in good repair, air bricks being kept clear, and outside ground staying below the damp-proof course.',
      'If dampness returns. Tell us promptly, quoting the reference on this certificate, and allow us to inspect before the treated area is disturbed.',
      RIGHTS_CLAUSE,
    ]),
  },
  ventCert: {
    wording:
      'I measured the airflow rates recorded in this certificate on the date shown. Each result compares the measured rate with the required rate stated beside it.',
    terms: numberClauses([
      'Scope. This certificate covers only the fans, terminals and checks listed. It is not an electrical or gas safety certificate, or an approval from a building control body.',
      'Results. A rate passes when it is equal to or above the required rate shown. Results apply to the settings and conditions at the time of the test.',
      'Maintenance. Airflow falls as filters, grilles and ducts collect dust. Clean and service the equipment as its manufacturer advises, and have it tested again after any alteration.',
      'Condensation. Ventilation is one of several things that affect condensation, along with heating, insulation and the construction of the building. A pass does not rule it out.',
      RELIANCE_CLAUSE,
      RIGHTS_CLAUSE,
    ]),
  },
  conditionReport: {
    wording:
      'This report records the visible condition of the property on the date shown. The customer’s signature confirms that the findings were shown to them. It is not an order for work or an admission of responsibility.',
    terms: numberClauses([
      'Scope. This is a visual record of condition. It is not a structural survey or a valuation, and services and appliances were not tested unless stated.',
      ACCESS_CLAUSE,
      'Severity. Each rating is our opinion on the day of the inspection. A defect can worsen if it is left, and a rating does not assign responsibility for it.',
      ESTIMATE_CLAUSE,
      RELIANCE_CLAUSE,
      RIGHTS_CLAUSE,
    ]),
  },
};
