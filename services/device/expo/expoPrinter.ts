import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { insertPageRule } from '@/services/device/pageRule';
import type { Printer } from '@/services/device/printer';

const A4_SIZE_PT = { width: 595, height: 842 };

export function createExpoPrinter(): Printer {
  return {
    async printToPdf(job) {
      // iOS takes margins from an option and Android from CSS. Without `textZoom`, Android's font
      // size setting scales the PDF.
      const systemOptions =
        Platform.OS === 'ios'
          ? { html: job.html, margins: job.marginsPt }
          : { html: insertPageRule(job), textZoom: 100 };
      const { uri } = await printToFileAsync({ ...A4_SIZE_PT, ...systemOptions });
      return uri;
    },
  };
}
