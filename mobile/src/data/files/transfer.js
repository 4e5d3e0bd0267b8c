// Files go between the server and the phone's disk without passing through memory. `sendFile` and
// `receiveFile` answer as `fetch` does, as far as http.js looks.
import * as disk from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';

const EXPORTS = `${disk.cacheDirectory}exports/`;
// Where the document picker puts its copies.
const PICKED = `${disk.cacheDirectory}DocumentPicker/`;

const remove = (folder) => disk.deleteAsync(folder, { idempotent: true });

/** They hold people's answers, so they go when the member signs out. */
export const forgetFiles = () => Promise.allSettled([EXPORTS, PICKED].map(remove));

// Expo's own upload gives up on Android if the server takes a minute over a large file.
export const sendFile = ({ uri }, url, { method, headers }) =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.onerror = request.ontimeout = reject;
    request.onload = () => {
      const { status, responseText } = request;
      resolve({ status, ok: status < 300, json: async () => JSON.parse(responseText) });
    };
    request.send({ uri });
  });

/** The body of a success is the file, for `offerFile`. */
export async function receiveFile(name, url, { headers }) {
  await remove(EXPORTS);
  await disk.makeDirectoryAsync(EXPORTS);
  // A background session would wait for ever for a connection.
  const options = { headers, sessionType: disk.FileSystemSessionType.FOREGROUND };
  const { status, uri, headers: given } = await disk.downloadAsync(url, EXPORTS + name, options);
  const ok = status === 200 && new Headers(given).get('content-type')?.startsWith('text/csv');
  return {
    status,
    ok,
    json: async () => (ok ? uri : JSON.parse(await disk.readAsStringAsync(uri))),
  };
}

export const offerFile = (name, uri) =>
  shareAsync(uri, {
    dialogTitle: name,
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
