import { unescape } from 'es-toolkit';
import { buildReportHtml } from '@/services/report/buildReportHtml';
import { buildBranding } from '@/test/builders/catalogBuilders';
import { buildDocument } from '@/test/builders/documentBuilders';

/** Returns what a reader sees of `html`, with one space for each run of tags and white space. */
export function extractText(html: string) {
  const text = html.replace(/<head>[^]*<\/head>|<[^>]*>/g, ' ');
  return unescape(text).replace(/\s+/g, ' ').trim();
}

export function getReportHtml(content = {}, branding = {}) {
  return buildReportHtml(buildDocument(content), buildBranding(branding));
}

export function getReportText(content = {}, branding = {}) {
  return extractText(getReportHtml(content, branding));
}

export function listSectionTitles(html: string) {
  return Array.from(html.matchAll(/<h2>(.*?)<\/h2>/g), ([, title]) => title);
}

export function listImageSources(html: string) {
  return Array.from(html.matchAll(/<img[^>]* src="([^"]*)"/g), ([, source]) => source);
}
