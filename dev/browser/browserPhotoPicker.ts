import type { PhotoPicker, PickResult } from '../../src/services/device/deviceServices';
import type { PreviewHost } from './previewHost';

function openFileChooser(isMultiple: boolean): Promise<PickResult> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: isMultiple, hidden: true });
  document.body.append(input);

  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const uris = Array.from(input.files ?? [], (file) => URL.createObjectURL(file));
      input.remove();
      resolve(uris.length > 0 ? { status: 'picked', uris } : { status: 'canceled' });
    };
    input.click();
  });
}

/** The camera and the gallery are both the file chooser, which cannot enforce a selection limit. */
export function createBrowserPhotoPicker(host: PreviewHost): PhotoPicker {
  return {
    takePhoto: async () =>
      (await host.requestPermission('camera')) === 'granted' ? openFileChooser(false) : { status: 'denied' },
    pickFromGallery: (selectionLimit) => openFileChooser(selectionLimit > 1),
    getPendingPhotoUris: async () => [],
  };
}
