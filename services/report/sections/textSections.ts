import type { Branding, Document } from '@/domain/document/schema';
import { renderSection, type Blocks } from '../html/section';
import { renderNote, renderText } from '../html/text';

export function renderObservations({ findings }: Document): Blocks {
  return renderSection('Findings', renderText(findings));
}

export function renderRecommendations({ recommendations }: Document): Blocks {
  return renderSection('Recommendations', renderText(recommendations));
}

export function renderAftercare({ certificate }: Document): Blocks {
  return renderSection('Aftercare', renderText(certificate.aftercare));
}

export function renderTerms(_document: Document, { template }: Branding): Blocks {
  return renderSection('Terms and conditions', renderNote(template.terms));
}
