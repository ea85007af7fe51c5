import type { PdfDocument, PrinterAdapter } from '@chalkline/staff-app/adapters';

export class FakePrinter implements PrinterAdapter {
  readonly sharedDocuments: PdfDocument[] = [];

  async sharePdf(document: PdfDocument): Promise<void> {
    this.sharedDocuments.push(document);
  }
}
