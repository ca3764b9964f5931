import type { SocketEvent } from '@/types/socket';
import { getBackoffDelayMs } from '@/utils/backoff';

interface SocketOptions {
  apiUrl: string;
  token: string;
  onEvent: (event: SocketEvent) => void;
  /** Called each time the connection is lost or refused, including close codes 4401 and 4403. */
  onDisconnect: () => void;
}

/** Keeps one WebSocket open, reconnecting with backoff, until the returned function is called. */
export function connectSocket({ apiUrl, token, onEvent, onDisconnect }: SocketOptions): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openSocket(): void {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`);
    // The token travels in the first frame, because proxies log URLs.
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = (message: { data: string }) => {
      failureCount = 0;
      onEvent(JSON.parse(message.data) as SocketEvent);
    };
    socket.onclose = () => {
      failureCount += 1;
      reconnectTimer = setTimeout(openSocket, getBackoffDelayMs(failureCount));
      onDisconnect();
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onmessage = null;
    socket.onclose = null;
    // Closing a socket that is still connecting is reported as a connection error.
    if (socket.readyState === WebSocket.CONNECTING) socket.onopen = () => socket.close();
    else socket.close();
  };
}
