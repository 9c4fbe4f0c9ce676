import { createStore, type StoreApi } from "zustand/vanilla";

const WRITE_RETRY_DELAY_MS = 2000;

type WriteQueueState = { hasWriteError: boolean };

/** Must be idempotent: after a rejection it runs again from its start. */
type Write = () => Promise<void>;

export type WriteQueue = {
  store: StoreApi<WriteQueueState>;
  /** Runs `write` after every earlier one, and retries it until it succeeds. Never rejects. */
  enqueue(write: Write): Promise<void>;
  /** Runs `write` before every waiting one, so that a removal can free space on a full disk. */
  enqueueFirst(write: Write): Promise<void>;
  /** Skips the rest of the retry delay. */
  retryNow(): void;
  /** Resolves once every write enqueued before this call has succeeded. */
  waitForWrites(): Promise<void>;
};

type Task = { write: Write; resolve: () => void };

export function createWriteQueue(): WriteQueue {
  const store = createStore<WriteQueueState>(() => ({ hasWriteError: false }));
  const tasks: Task[] = [];
  let isRunning = false;
  let retryTimer: ReturnType<typeof setTimeout> | null = null;

  function setWriteError(hasWriteError: boolean): void {
    if (store.getState().hasWriteError !== hasWriteError) store.setState({ hasWriteError });
  }

  async function runTasks(): Promise<void> {
    if (isRunning || retryTimer !== null) return;
    isRunning = true;
    for (let task = tasks[0]; task; task = tasks[0]) {
      try {
        await task.write();
      } catch {
        retryTimer = setTimeout(retryNow, WRITE_RETRY_DELAY_MS);
        break;
      }
      tasks.splice(tasks.indexOf(task), 1);
      task.resolve();
    }
    isRunning = false;
    setWriteError(tasks.length > 0);
  }

  function retryNow(): void {
    if (retryTimer !== null) clearTimeout(retryTimer);
    retryTimer = null;
    void runTasks();
  }

  function enqueue(write: Write): Promise<void> {
    return new Promise((resolve) => {
      tasks.push({ write, resolve });
      void runTasks();
    });
  }

  function enqueueFirst(write: Write): Promise<void> {
    return new Promise((resolve) => {
      tasks.unshift({ write, resolve });
      retryNow();
    });
  }

  return { store, enqueue, enqueueFirst, retryNow, waitForWrites: () => enqueue(async () => {}) };
}
