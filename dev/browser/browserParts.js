import BrowserDateTimePicker from './BrowserDateTimePicker.js';
import BrowserPhotoViewer from './BrowserPhotoViewer.js';
import LeafletMapView from './LeafletMapView.js';

const TOKEN_KEY = 'manita.sessionToken';

function downloadCsv({ fileName, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

async function copyText(text) {
  await navigator.clipboard.writeText(text);
  window.alert(`A phone opens its share sheet here. Copied to the clipboard:\n\n${text}`);
}

/** The DOM counterparts of mobile/device/deviceParts.js. */
export const browserParts = {
  MapView: LeafletMapView,
  DateTimePicker: BrowserDateTimePicker,
  PhotoViewer: BrowserPhotoViewer,
  tokenStore: {
    read: async () => localStorage.getItem(TOKEN_KEY),
    write: async (token) => localStorage.setItem(TOKEN_KEY, token),
    clear: async () => localStorage.removeItem(TOKEN_KEY),
  },
  shareCsv: downloadCsv,
  shareText: copyText,
  openSettings: () => window.alert("Allow location in the browser's site settings."),
  readUploadFile: async (uri) => (await fetch(uri)).blob(),
};
