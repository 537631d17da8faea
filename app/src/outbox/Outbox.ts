import { getBackoffDelayMs } from '@/api/backoff';
import { ErrorCode, type Entry } from '@/api/generated/api.schemas';
import { RequestError } from '@/api/RequestError';

import {
  emptyOutboxState,
  readOutboxState,
  removeOutboxState,
  writeOutboxState,
  type EntryWrite,
  type OutboxState,
} from './outboxStorage';
import { sendWrite } from './sendWrite';
import {
  appendWrite,
  refuseWrite,
  removeNotice,
  removeWrite,
  retainHousehold,
} from './transitions';

interface OutboxCallbacks {
  /** Runs before an acknowledged write leaves the queue, so that the entry is never in neither. */
  onWriteSynced: (write: EntryWrite, storedEntry: Entry) => Promise<void>;
  /** Runs once after a flush in which the server acknowledged or refused any write. */
  onFlushed: () => void;
}

/** Returns the code of a final refusal, or undefined when the write has to be kept. */
function getRefusalCode(error: unknown): ErrorCode | undefined {
  if (!(error instanceof RequestError) || error.isTransient || error.code === 'unauthorized') {
    return undefined;
  }
  return Object.values(ErrorCode).find((code) => code === error.code);
}

/**
 * One user's persistent queue of entry writes. Writes are sent one at a time, in order and at
 * least once; the server makes a repeat harmless.
 */
export class Outbox {
  private state = emptyOutboxState;
  private readonly listeners = new Set<() => void>();
  private isLoaded = false;
  private isStarted = false;
  private lastStorageTask: Promise<unknown> = Promise.resolve();
  private activeFlush: Promise<void> | null = null;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly userId: string,
    private readonly callbacks: OutboxCallbacks,
  ) {}

  readonly getState = (): OutboxState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Resolves once `getState` reflects storage and every earlier change. */
  load(): Promise<void> {
    return this.updateState((state) => state);
  }

  /** Starts sending the writes of `householdId`, and drops those of any other household. */
  async start(householdId: string): Promise<void> {
    this.isStarted = true;
    const retainTask = this.updateState((state) => retainHousehold(state, householdId));
    this.resume();
    await retainTask;
  }

  /** Stops sending, so that no write goes out under the next user's token. Writes stay stored. */
  stop(): void {
    this.isStarted = false;
    clearTimeout(this.retryTimer);
  }

  /** Stops sending and deletes everything stored. */
  clear(): Promise<void> {
    this.stop();
    return this.runStorageTask(() => {
      this.state = emptyOutboxState;
      return removeOutboxState(this.userId);
    });
  }

  /** Resolves once `write` is stored; it is sent in the background. */
  async enqueueWrite(write: EntryWrite): Promise<void> {
    await this.updateState((state) => appendWrite(state, write));
    this.flushInBackground();
  }

  dismissNotice(entryId: string): Promise<void> {
    return this.updateState((state) => removeNotice(state, entryId));
  }

  /** Sends at once and restarts the backoff, for when the connection or the app is back. */
  resume(): void {
    this.failureCount = 0;
    this.flushInBackground();
  }

  /** Resolves when the queue is empty, or rejects with the error that kept a write in it. */
  flush(): Promise<void> {
    this.activeFlush ??= this.sendQueuedWrites();
    return this.activeFlush;
  }

  private flushInBackground(): void {
    // A failed flush has scheduled its retry, and its writes still show as pending.
    this.flush().catch(() => undefined);
  }

  private async sendQueuedWrites(): Promise<void> {
    clearTimeout(this.retryTimer);
    let hasSentWrite = false;
    try {
      await this.load();
      while (this.isStarted && this.state.writes[0]) {
        await this.processWrite(this.state.writes[0]);
        hasSentWrite = true;
        this.failureCount = 0;
      }
    } catch (error) {
      this.scheduleRetry();
      throw error;
    } finally {
      this.activeFlush = null;
      if (hasSentWrite) this.callbacks.onFlushed();
    }
  }

  /** After `stop` the outcome is not recorded: storage may belong to a newer instance by then. */
  private async processWrite(write: EntryWrite): Promise<void> {
    try {
      await this.callbacks.onWriteSynced(write, await sendWrite(write));
      if (this.isStarted) await this.updateState((state) => removeWrite(state, write));
    } catch (error) {
      const refusalCode = getRefusalCode(error);
      if (!refusalCode) throw error;
      if (this.isStarted) await this.updateState((state) => refuseWrite(state, write, refusalCode));
    }
  }

  private scheduleRetry(): void {
    if (!this.isStarted) return;
    this.failureCount += 1;
    const delayMs = getBackoffDelayMs(this.failureCount);
    this.retryTimer = setTimeout(() => this.flushInBackground(), delayMs);
  }

  /** Stores the next state, and only then publishes it. */
  private updateState(getNextState: (state: OutboxState) => OutboxState): Promise<void> {
    return this.runStorageTask(async () => {
      const state = this.isLoaded ? this.state : await readOutboxState(this.userId);
      const nextState = getNextState(state);
      if (nextState !== state) await writeOutboxState(this.userId, nextState);
      this.isLoaded = true;
      this.state = nextState;
      this.listeners.forEach((listener) => listener());
    });
  }

  /** Runs storage tasks one after another. A failed task rejects only for its own caller. */
  private runStorageTask(task: () => Promise<void>): Promise<void> {
    const result = this.lastStorageTask.then(task);
    this.lastStorageTask = result.catch(() => undefined);
    return result;
  }
}
