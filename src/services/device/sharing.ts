import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import * as z from 'zod';
import type { Sharing } from '../services';

// iOS rejects with this code when the user closes the print dialog.
const cancelledPrintSchema = z.object({ code: z.literal('ERR_PRINT_INCOMPLETE') });

const IOS_PRINT_MARGINS_PT = { top: 28, right: 28, bottom: 28, left: 28 };

export const deviceSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareTextFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    await file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/plain', UTI: 'public.plain-text' });
  },

  async pickTextFile() {
    const { result: file } = await File.pickFileAsync({ mimeTypes: 'text/*' });
    return file && { byteCount: file.size, readText: () => file.text() };
  },

  async printHtml(html) {
    try {
      await printAsync({ html, margins: IOS_PRINT_MARGINS_PT });
    } catch (error) {
      if (!cancelledPrintSchema.safeParse(error).success) throw error;
    }
  },
};
