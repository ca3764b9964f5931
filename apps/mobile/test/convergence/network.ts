import { setImmediate } from 'node:timers/promises';

import axios, { type InternalAxiosRequestConfig } from 'axios';

import { abortWithRequest, type FakeResponse, NO_RESPONSE, settleRequest } from '../fakeServer';
import { sendRequest } from './server';

export const PACKET_OUTCOMES = [
  'deliver',
  'delayResponse',
  'loseResponse',
  'loseRequest',
  'timeOut',
] as const;
export type PacketOutcome = (typeof PACKET_OUTCOMES)[number];

interface Exchange {
  config: InternalAxiosRequestConfig;
  /** Set once the server has handled the request. */
  response?: FakeResponse;
  answer(response: FakeResponse): void;
}

/** The app's database and store use only microtasks, so they are idle after one event loop turn. */
export function waitUntilIdle(): Promise<void> {
  return setImmediate();
}

/**
 * Holds every request of every device until the schedule decides its outcome, which makes the
 * order of requests and responses a function of the seed. A request outlives its sender.
 */
export class Network {
  private readonly exchanges: Exchange[] = [];

  constructor() {
    axios.defaults.adapter = async (config) => {
      const response = new Promise<FakeResponse>((answer) =>
        this.exchanges.push({ config, answer }),
      );
      return settleRequest(config, await abortWithRequest(config, response));
    };
  }

  /** `timeOut` fails the request for its sender, but the server can still receive it later. */
  async advanceExchange(choice: number, outcome: PacketOutcome): Promise<void> {
    const index = choice % this.exchanges.length;
    const exchange = this.exchanges[index];
    if (!exchange) return;

    if (outcome !== 'loseRequest' && outcome !== 'timeOut') {
      exchange.response ??= await forwardRequest(exchange.config);
    }
    if (outcome !== 'delayResponse' && outcome !== 'timeOut') this.exchanges.splice(index, 1);
    if (outcome !== 'delayResponse') {
      exchange.answer(outcome === 'deliver' && exchange.response ? exchange.response : NO_RESPONSE);
    }
    await waitUntilIdle();
  }

  /** Also delivers the requests that those responses cause. */
  async deliverAll(): Promise<void> {
    await waitUntilIdle();
    while (this.exchanges.length > 0) await this.advanceExchange(0, 'deliver');
  }
}

async function forwardRequest(config: InternalAxiosRequestConfig): Promise<FakeResponse> {
  // No mail arrives during a schedule, and this is by far the slowest request.
  if (config.url === '/mail/sync') return { status: 204 };
  const method = String(config.method).toUpperCase();
  return sendRequest(
    method,
    axios.getUri(config),
    String(config.headers.Authorization),
    config.data,
  );
}
