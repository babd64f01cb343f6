import type { Company } from '@/domain/company/schema';
import { getPrintedVatNumber } from '@/domain/costs/printedVatNumber';
import { joinParts } from '@/domain/format/text';
import { html, type Html } from '../html/html';
import { renderTypedText } from '../html/text';

export function renderLetterhead(company: Company): Html {
  const { name, address, phone, email, logoPath, accreditations } = company;
  const vatNumber = getPrintedVatNumber(company);
  const contactText = joinParts(
    [address, joinParts([phone, email], ' · '), vatNumber && `VAT ${vatNumber}`],
    '\n',
  );
  const accreditationText = joinParts(
    accreditations.map((accreditation) => accreditation.name),
    ' · ',
  );
  const badges = accreditations.flatMap(({ badgePath }) =>
    badgePath ? html`<img src="${badgePath}" alt="" />` : [],
  );

  return html`<header class="letterhead">
    <div class="identity">
      ${logoPath && html`<img class="logo" src="${logoPath}" alt="" />`}
      <div class="company"><strong>${name}</strong><small>${accreditationText}</small></div>
      ${badges.length > 0 && html`<div class="badges">${badges}</div>`}
    </div>
    <small>${renderTypedText(contactText)}</small>
  </header>`;
}
