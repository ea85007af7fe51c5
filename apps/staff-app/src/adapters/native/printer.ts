import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PrinterAdapter } from '../printer';

export const nativePrinter: PrinterAdapter = {
  async sharePdf({ fileName, html, width, height }) {
    const { uri } = await printToFileAsync({ html, width, height });
    // expo-print gives the file a random name, which the recipient would see.
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
