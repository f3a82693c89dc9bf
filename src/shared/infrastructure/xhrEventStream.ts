import EventSource from 'react-native-sse';

import type { EventStream } from '../application/ports/EventStream';

export const xhrEventStream: EventStream = {
  open({ url, headers, body, eventNames }, listener) {
    const source = new EventSource<string>(url, {
      method: 'POST',
      headers,
      body,
      // By default the library repeats the POST 5 s after any response.
      pollingInterval: 0,
      timeoutBeforeConnection: 0,
      lineEndingCharacter: '\r\n',
    });
    const close = (): void => {
      source.removeAllEventListeners();
      source.close();
    };
    for (const name of eventNames) {
      source.addEventListener(name, ({ data }) =>
        listener.onEvent(name, data ?? ''),
      );
    }
    source.addEventListener('error', event => {
      close();
      listener.onError(event.type === 'error' ? event.xhrStatus : 0);
    });
    return close;
  },
};
