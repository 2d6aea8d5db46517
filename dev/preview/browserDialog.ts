import escapeHtml from 'escape-html';

import type {Confirmation} from '../../src/device/DeviceServices';

/** Stands in for the system alert. */
export function showDialog(confirmation: Confirmation): Promise<boolean> {
  const {title, message, confirmLabel, cancelLabel = 'Cancel'} = confirmation;
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.role = 'alertdialog';
  dialog.innerHTML = [
    `<h2>${escapeHtml(title)}</h2><p>${escapeHtml(message)}</p><form method="dialog">`,
    `<button>${escapeHtml(cancelLabel)}</button>`,
    `<button value="confirmed">${escapeHtml(confirmLabel)}</button></form>`,
  ].join('');
  dialog.showModal();
  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'confirmed');
    });
  });
}
