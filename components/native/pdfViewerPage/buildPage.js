/* global __dirname */
const { existsSync, mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

const OUTPUT_PATH = path.resolve(__dirname, '../../../assets/generated/pdfViewer.html');

/** Writes the viewer page with pdf.js inlined, so that it is one asset that works offline. */
function buildPdfViewerPage() {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'showPdf.ts')],
    bundle: true,
    format: 'esm',
    target: 'chrome100',
    minify: true,
    write: false,
  });
  const template = readFileSync(path.join(__dirname, 'template.html'), 'utf8');
  const html = template.replace(
    '</body>',
    () => `<script type="module">${outputFiles[0].text}</script></body>`,
  );

  // Rewriting an unchanged file would make a running Metro reload the app.
  if (existsSync(OUTPUT_PATH) && readFileSync(OUTPUT_PATH, 'utf8') === html) return;
  mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
  writeFileSync(OUTPUT_PATH, html);
}

module.exports = { buildPdfViewerPage };
