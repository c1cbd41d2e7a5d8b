import type { Sharing } from '@/services/services';
import { showSharedText } from './dialogs';

export const browserSharing: Sharing = {
  shareText: (text) => showSharedText('Share', text),

  shareTextFile(fileName, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'text/plain' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    return Promise.resolve();
  },

  pickTextFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
      };
      input.click();
    }),

  printHtml(html) {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    return Promise.resolve();
  },
};
