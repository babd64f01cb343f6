import '@/dev/node/polyfillNode20';

/** Returns the text of each page, with every run of white space as one space. */
export async function readPdfPages(pdfBytes: Uint8Array) {
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const loadingTask = getDocument({
    data: new Uint8Array(pdfBytes),
    verbosity: VerbosityLevel.ERRORS,
  });
  const pdf = await loadingTask.promise;
  const pageTexts = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    const text = items
      .map((item) => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : ''))
      .join('');
    pageTexts.push(text.replace(/\s+/g, ' '));
  }
  await loadingTask.destroy();
  return pageTexts;
}

export async function readPdfText(pdfBytes: Uint8Array) {
  return (await readPdfPages(pdfBytes)).join('\n');
}
