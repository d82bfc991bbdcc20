import { setImmediate as flushPromises } from 'node:timers/promises';
import { createNetworkError } from '../../model/errors';
import type { SyncApi } from '../../services/api/SyncApi';

interface PendingCall {
  send(): Promise<unknown>;
  settle(outcome: Promise<unknown>): void;
  /** Set once the server has handled the request. */
  response?: Promise<unknown>;
}

/** Holds each sync call of one device until the simulation delivers, drops or delays it. */
export class UnreliableConnection {
  private call: PendingCall | null = null;
  private readonly lateRequests: PendingCall['send'][] = [];

  wrapApi(api: SyncApi): SyncApi {
    return Object.fromEntries(
      Object.entries(api).map(([name, method]) => [
        name,
        (...args: unknown[]) => this.holdCall(() => method(...args)),
      ]),
    ) as unknown as SyncApi;
  }

  isBusy() {
    return this.call !== null;
  }

  /** Delivers the request to the server or, if it is there already, the response to the device. */
  async deliverMessage() {
    const { call } = this;
    if (call?.response) {
      this.call = null;
      call.settle(call.response);
      await flushPromises();
    } else if (call) {
      call.response = call.send();
      await Promise.allSettled([call.response]);
    }
  }

  /** The device sees a timeout. */
  async failCall() {
    this.abandonCall()?.settle(Promise.reject(createNetworkError()));
    await flushPromises();
  }

  /** The device never gets the response. A request that has not reached the server reaches it later. */
  abandonCall() {
    const { call } = this;
    this.call = null;
    if (call && !call.response) {
      this.lateRequests.push(call.send);
    }
    return call;
  }

  async deliverLateRequests() {
    for (const send of this.lateRequests.splice(0)) {
      await Promise.allSettled([send()]);
    }
  }

  private holdCall<Response>(send: () => Promise<Response>) {
    return new Promise<unknown>(settle => {
      this.call = { send, settle };
    }) as Promise<Response>;
  }
}
