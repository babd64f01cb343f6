export interface PageMargins {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface PrintJob {
  /** A static page with a `</head>` tag and no `@page` rule. Images are data URIs or inline SVG. */
  html: string;
  marginsPt: PageMargins;
}

export interface Printer {
  /**
   * Prints A4 pages and returns the URI of a PDF in the cache directory.
   * A call may never settle, so callers queue calls and apply a timeout.
   */
  printToPdf(job: PrintJob): Promise<string>;
}
