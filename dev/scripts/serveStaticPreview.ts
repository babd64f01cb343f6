// Usage: serveStaticPreview.ts DIRECTORY PORT. Serves a web export of the dev entry, with printing.
import sirv from 'sirv';
import { handlePrintRequest, listenOnLoopback } from '@/dev/node/printServer';

const [exportDirectory, port] = process.argv.slice(2);
const serveFile = sirv(exportDirectory);

listenOnLoopback(
  (request, response) =>
    request.url === '/print' ? handlePrintRequest(request, response) : serveFile(request, response),
  Number(port),
).then((origin) => console.log(`Static preview: ${origin}`));
