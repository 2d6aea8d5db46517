import fc from 'fast-check';

import {type Delivery, flushPromises, NETWORK_FAULTS} from './FakeNetwork';
import {SyncHarness} from './SyncHarness';
import {TestFleet} from './TestFleet';
import {MAX_BACKOFF_MS} from '../../src/sync/RetryingTask';

export type FaultStep =
  | {type: 'releaseRequest'; index: number; delivery: Delivery}
  | {type: 'replayRequest'; index: number}
  | {type: 'failStorage'; remainingWriteCount: number}
  | {type: 'repairStorage' | 'expireTokens' | 'restartApp' | 'advanceTime' | 'refreshCache'};

/** Taken modulo the length of the list that it selects from. */
export const indexArbitrary = fc.nat(99);

function createReleaseArbitrary(deliveries: readonly Delivery[]): fc.Arbitrary<FaultStep> {
  return fc.record({
    type: fc.constant('releaseRequest'),
    index: indexArbitrary,
    delivery: fc.constantFrom(...deliveries),
  });
}

export const faultStepArbitrary: fc.Arbitrary<FaultStep> = fc.oneof(
  {weight: 14, arbitrary: createReleaseArbitrary(['delivered'])},
  {weight: 3, arbitrary: createReleaseArbitrary(['lostResponse'])},
  {weight: 4, arbitrary: createReleaseArbitrary(NETWORK_FAULTS)},
  {weight: 4, arbitrary: fc.constant({type: 'advanceTime'})},
  {weight: 3, arbitrary: fc.constant({type: 'repairStorage'})},
  fc.constant({type: 'expireTokens'}),
  fc.constant({type: 'restartApp'}),
  fc.constant({type: 'refreshCache'}),
  fc.record({type: fc.constant('replayRequest'), index: indexArbitrary}),
  fc.record({type: fc.constant('failStorage'), remainingWriteCount: fc.nat(2)}),
);

export function selectItem<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[index % items.length];
}

/** Resolves to whether the app would have told the user "Saved". */
export async function isSaved(save: Promise<void>): Promise<boolean> {
  const [result] = await Promise.allSettled([save]);
  return result.status === 'fulfilled';
}

/** A phone whose every request stays in flight until a step releases it. Needs fake timers. */
export class SyncSimulation {
  readonly fleet = new TestFleet();
  readonly phone = new SyncHarness(this.fleet);

  constructor() {
    this.phone.network.isHoldingRequests = true;
    this.startSending();
  }

  async applyFault(step: FaultStep): Promise<unknown> {
    const {device, network} = this.phone;
    switch (step.type) {
      case 'releaseRequest':
        return network.releaseRequest(step.delivery, step.index % (network.heldRequestCount || 1));
      case 'replayRequest': {
        // A copy of an earlier write arrives late, after the phone has stopped waiting for it.
        const writes = network.requests.filter(({url}) => url !== '/auth/session');
        const request = selectItem(writes, step.index);
        return request && this.fleet.api.adapter(request);
      }
      case 'failStorage':
        device.storage.remainingWriteCount = step.remainingWriteCount;
        return;
      case 'repairStorage':
        device.storage.remainingWriteCount = Infinity;
        return;
      case 'expireTokens':
        return this.fleet.api.expireAccessTokens();
      case 'restartApp':
        await this.phone.restartApp();
        return this.startSending();
      case 'advanceTime':
        return jest.advanceTimersByTime(MAX_BACKOFF_MS);
      case 'refreshCache':
        return this.phone.refreshCache();
    }
  }

  /** Ends all faults and waits for one backoff period, with no action by the user. */
  async endFaults(): Promise<void> {
    await this.applyFault({type: 'repairStorage'});
    await this.phone.network.releaseAllRequests();
    await this.applyFault({type: 'advanceTime'});
    await flushPromises();
  }

  private startSending(): void {
    const {queue, worker} = this.phone;
    queue.subscribe(() => worker.flushQueue());
    worker.flushQueue();
  }
}
