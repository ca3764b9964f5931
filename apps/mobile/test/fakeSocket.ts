import type { SocketEvent } from '@/types/socket';

/** Replaces the global WebSocket. The test plays the server. */
export class FakeSocket {
  static readonly CONNECTING = 0;
  static instances: FakeSocket[] = [];

  static install(): void {
    FakeSocket.instances = [];
    Object.assign(globalThis, { WebSocket: FakeSocket });
  }

  static getLatest(): FakeSocket {
    const socket = FakeSocket.instances.at(-1);
    if (!socket) throw new Error('No WebSocket was opened.');
    return socket;
  }

  readonly sentFrames: string[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((message: { data: string }) => void) | null = null;
  onclose: (() => void) | null = null;

  constructor(readonly url: string) {
    FakeSocket.instances.push(this);
  }

  send(frame: string): void {
    this.sentFrames.push(frame);
  }

  close(): void {
    this.isClosed = true;
    this.onclose?.();
  }

  emit(event: SocketEvent): void {
    this.onmessage?.({ data: JSON.stringify(event) });
  }
}
