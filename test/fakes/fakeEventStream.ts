import type {
  EventStreamListener,
  EventStreamRequest,
} from '../../src/shared/application/ports/EventStream';

export interface FakeConnection {
  request: EventStreamRequest;
  isClosed: boolean;
  sendEvent(name: string, data: unknown): void;
  sendError(status: number): void;
}

/** Records each request. A test answers it through its connection. */
export function createFakeEventStream() {
  const connections: FakeConnection[] = [];
  return {
    connections,
    open(request: EventStreamRequest, listener: EventStreamListener) {
      const connection: FakeConnection = {
        request,
        isClosed: false,
        sendEvent(name, data) {
          if (!connection.isClosed) {
            listener.onEvent(name, JSON.stringify(data));
          }
        },
        sendError(status) {
          connection.isClosed = true;
          listener.onError(status);
        },
      };
      connections.push(connection);
      return () => {
        connection.isClosed = true;
      };
    },
  };
}
