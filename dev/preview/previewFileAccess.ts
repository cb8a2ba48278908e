import type { FileAccess } from '@/platform/types';

/** Shares by downloading, and picks with the browser's file dialog. */
export const previewFileAccess: FileAccess = {
  async shareFile(fileName, chunks) {
    const href = URL.createObjectURL(new Blob([...chunks], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.addEventListener('cancel', () => resolve(undefined));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file && { name: file.name, sizeBytes: file.size, readText: () => file.text() });
      });
      input.click();
    }),
};
