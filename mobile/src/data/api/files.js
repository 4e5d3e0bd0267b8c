import { http, path } from '@/data/api/http';
import { receiveFile, sendFile } from '@/data/files/transfer';

export const importsApi = {
  list: (query) => http.get('/imports', query),
  send: (file, query) =>
    http.file('POST', '/imports', query, (url, { headers, ...options }) =>
      sendFile(file, url, { ...options, headers: { ...headers, 'content-type': 'text/csv' } }),
    ),
  undo: (id) => http.delete(path`/imports/${id}`),
};

/** `list` is 'responses' or 'tickets'. */
export const fetchExport = (list, query, name) =>
  http.file('GET', `/${list}/export`, query, (...call) => receiveFile(name, ...call));
