import type { PreviewHost } from './previewHost';

function downloadDataUrl(dataUrl: string): void {
  Object.assign(document.createElement('a'), { href: dataUrl, download: 'hemline' }).click();
}

/** The host for a person at the browser: everything is permitted, files are downloaded and links open in a tab. */
export const interactivePreviewHost: PreviewHost = {
  hasSignInAccessory: true,
  getPermissionStatus: async () => 'granted',
  requestPermission: async () => 'granted',
  getPushToken: async () => 'preview-push-token',

  getLocation: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ status: 'located', lat: coords.latitude, lon: coords.longitude }),
        (error) => resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      );
    }),

  async handleEvent(event) {
    if (event.type === 'saveImage' || event.type === 'shareFile') {
      downloadDataUrl(event.dataUrl);
    } else if (event.type === 'shareLink') {
      window.open(event.url);
    }
  },
};
