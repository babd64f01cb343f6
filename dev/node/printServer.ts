import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type RequestListener,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { z } from 'zod';
import { MAX_HTML_LENGTH } from '@/dev/fakes/fakePrinter';
import { launchChromium, renderPdf } from './chromiumPrinter';

const LOOPBACK_ADDRESS = '127.0.0.1';
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const printJobSchema = z.object({
  html: z.string().max(MAX_HTML_LENGTH),
  marginsPt: z.object({ top: z.number(), right: z.number(), bottom: z.number(), left: z.number() }),
});

async function printRequestBody(request: IncomingMessage): Promise<Uint8Array> {
  const job = printJobSchema.parse(await json(request));
  const browser = await launchChromium();
  try {
    return await renderPdf(browser, job);
  } finally {
    await browser.close();
  }
}

/** Answers a posted `PrintJob` with its PDF. Only a page on this machine may post one. */
export async function handlePrintRequest(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { origin = '' } = request.headers;
  if (request.method !== 'POST' || !LOOPBACK_ORIGIN_PATTERN.test(origin)) {
    response.writeHead(403).end('Expected a POST request from a loopback origin.');
    return;
  }
  response.setHeader('Access-Control-Allow-Origin', origin);
  try {
    const pdfBytes = await printRequestBody(request);
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdfBytes);
  } catch (error) {
    console.error(error);
    response.writeHead(500, { 'Content-Type': 'text/plain' }).end(String(error));
  }
}

/** Returns the server's origin. `port` 0 takes any free port. */
export async function listenOnLoopback(listener: RequestListener, port: number): Promise<string> {
  const server = createServer(listener).listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  return `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`;
}
