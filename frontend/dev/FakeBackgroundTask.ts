import type { BackgroundTask } from '@/services/backgroundTask';

/** Runs only when `runHandler` is called. */
export class FakeBackgroundTask implements BackgroundTask {
  isScheduled = false;
  private handler?: () => Promise<void>;

  defineHandler(handler: () => Promise<void>): void {
    this.handler = handler;
  }

  async scheduleRuns(): Promise<void> {
    this.isScheduled = true;
  }

  async runHandler(): Promise<void> {
    if (!this.handler) throw new Error('runHandler was called before defineHandler');
    await this.handler();
  }
}
