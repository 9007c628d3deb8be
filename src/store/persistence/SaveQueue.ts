import type { StoredState } from './types';

const RETRY_DELAY_MS = 2000;

interface SaveHandlers {
  save(state: StoredState): Promise<void>;
  onSaved(state: StoredState): void;
  onFailed(): void;
}

/** Runs one save at a time, always of the newest state, and retries until it succeeds. */
export class SaveQueue {
  private pendingState?: StoredState;
  private isBusy = false;

  constructor(private readonly handlers: SaveHandlers) {}

  enqueue(state: StoredState): void {
    this.pendingState = state;
    if (!this.isBusy) {
      void this.drain();
    }
  }

  private async drain(): Promise<void> {
    this.isBusy = true;
    while (this.pendingState) {
      const state = this.pendingState;
      try {
        await this.handlers.save(state);
      } catch {
        this.handlers.onFailed();
        setTimeout(() => void this.drain(), RETRY_DELAY_MS);
        return;
      }
      if (this.pendingState === state) {
        this.pendingState = undefined;
      }
      this.handlers.onSaved(state);
    }
    this.isBusy = false;
  }
}
