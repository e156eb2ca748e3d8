import { tr } from '../src/i18n/tr';
import type { ShareText } from '../src/services/share';

const LABELS = {
  tr: { copy: 'Kopyala', copied: 'Kopyalandı', close: 'Kapat' },
  en: { copy: 'Copy', copied: 'Copied', close: 'Close' },
};

function createElement(tagName: string, textContent: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent });
}

/** Stands in for the system share sheet: shows the message with a Copy button. */
export const showShareDialog: ShareText = message => {
  const labels = message.startsWith(tr.share.heading) ? LABELS.tr : LABELS.en;
  const dialog = document.createElement('dialog');
  const copyButton = createElement('button', labels.copy);
  const closeButton = createElement('button', labels.close);

  copyButton.addEventListener('click', async () => {
    await navigator.clipboard.writeText(message);
    copyButton.textContent = labels.copied;
  });
  closeButton.addEventListener('click', () => dialog.close());

  dialog.className = 'share-dialog';
  dialog.append(createElement('pre', message), copyButton, closeButton);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve();
    });
  });
};
