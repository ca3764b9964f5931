export default function stopServer(): Promise<void> {
  return globalThis.convergenceBackend.stop();
}
