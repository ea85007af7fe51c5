export interface PdfDocument {
  fileName: string;
  html: string;
  /** The page size, at 72 points per inch. */
  width: number;
  height: number;
}

export interface PrinterAdapter {
  /** Renders `document` as a PDF file and opens the share sheet for it. */
  sharePdf(document: PdfDocument): Promise<void>;
}
