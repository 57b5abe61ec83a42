import { APP_VERSION, APP_VERSION_HEADER } from '../domain/app-version';
import { SERVER_TIME_HEADER } from '../contract/common';
import type { Transport } from './ports';

/** XMLHttpRequest rather than fetch, which cannot report an upload's progress. */
export const xhrTransport: Transport = ({ method, url, headers, body, timeoutMs, onProgress }) =>
  new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open(method, url);
    xhr.responseType = 'blob';
    xhr.timeout = timeoutMs;
    xhr.setRequestHeader(APP_VERSION_HEADER, APP_VERSION);
    for (const [name, value] of Object.entries(headers)) xhr.setRequestHeader(name, value);
    if (onProgress)
      xhr.upload.onprogress = ({ loaded, total }) => onProgress(total && loaded / total);
    xhr.onload = () =>
      resolve({
        status: xhr.status,
        serverTime: xhr.getResponseHeader(SERVER_TIME_HEADER),
        etag: xhr.getResponseHeader('etag'),
        body: xhr.response as Blob,
      });
    xhr.onerror = xhr.ontimeout = xhr.onabort = () => reject(new Error('No reply'));
    xhr.send(body);
  });
