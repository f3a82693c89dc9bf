import type {
  UploadRequest,
  UploadResponse,
} from '../application/ports/FileTransfer';

const UPLOAD_TIMEOUT_MS = 120_000;

/** Adds the request's fields to `form` and posts it. `fetch` reports no upload progress. */
export function sendMultipart(
  form: FormData,
  { url, token, fields, onProgress, signal }: UploadRequest,
): Promise<UploadResponse> {
  if (signal.aborted) {
    return Promise.reject(new Error(`POST ${url} was aborted.`));
  }
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    request.timeout = UPLOAD_TIMEOUT_MS;
    request.setRequestHeader('Authorization', `Bearer ${token}`);
    request.upload.onprogress = ({ loaded, total }) => {
      if (total > 0) {
        onProgress(loaded / total);
      }
    };
    request.onload = () =>
      resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error(`POST ${url} failed.`));
    request.ontimeout = () => reject(new Error(`POST ${url} timed out.`));
    request.onabort = () => reject(new Error(`POST ${url} was aborted.`));
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}
