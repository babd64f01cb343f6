// Runs inside the WebView. App code must not import it, because Hermes cannot compile pdf.js.
import { getDocument, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
// A page at a file URL cannot start a worker. With this import pdf.js parses on the main thread.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

/** Pages are drawn larger than they are shown, so that they stay sharp when the user zooms in. */
const OVERSAMPLING_FACTOR = 2;
/** About 200 dpi on A4. */
const MAX_CANVAS_WIDTH_PX = 1650;

/** `fetch` does not support file URLs. */
function readFile(uri: string): Promise<ArrayBuffer> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', uri);
    request.responseType = 'arraybuffer';
    request.onload = () => resolve(request.response);
    request.onerror = () => reject(new Error(`Cannot read uri ${uri}`));
    request.send();
  });
}

async function drawPage(page: PDFPageProxy, element: HTMLElement): Promise<void> {
  const widthPx = Math.min(
    element.clientWidth * devicePixelRatio * OVERSAMPLING_FACTOR,
    MAX_CANVAS_WIDTH_PX,
  );
  const viewport = page.getViewport({ scale: widthPx / page.getViewport({ scale: 1 }).width });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  element.replaceChildren(canvas);
  await page.render({ canvas, viewport }).promise;

  // Screen readers read the fallback content of a canvas.
  const { items } = await page.getTextContent();
  canvas.textContent = items
    .map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : ''))
    .join('');
  page.cleanup();
}

/** Adds a blank page that holds a canvas only while it is near the screen, to bound memory. */
function appendPage(page: PDFPageProxy): void {
  const { width, height } = page.getViewport({ scale: 1 });
  const element = document.body.appendChild(document.createElement('section'));
  element.className = 'page';
  element.ariaLabel = `Page ${page.pageNumber}`;
  element.style.aspectRatio = `${width} / ${height}`;

  const observer = new IntersectionObserver(
    (entries) =>
      entries[entries.length - 1].isIntersecting
        ? drawPage(page, element)
        : element.replaceChildren(),
    { root: document, rootMargin: '50% 0px' },
  );
  observer.observe(element);
}

async function showPdf(uri: string): Promise<void> {
  const pdf = await getDocument({ data: await readFile(uri) }).promise;
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    appendPage(await pdf.getPage(pageNumber));
  }
}

void showPdf(decodeURIComponent(location.hash.slice(1)));
