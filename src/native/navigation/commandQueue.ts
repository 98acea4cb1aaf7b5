/** Longer than any transition. The library leaves the promise of an interrupted command pending. */
export const COMMAND_TIMEOUT_MS = 1500;

/**
 * Runs navigation commands one at a time, because UIKit drops a transition that starts during another.
 * A command that rejects is logged and does not stop the next one.
 */
export class CommandQueue {
  private commands: (() => Promise<unknown>)[] = [];
  private isRunning = false;

  add(command: () => Promise<unknown>): void {
    this.commands.push(command);
    if (!this.isRunning) {
      void this.runCommands();
    }
  }

  /** Drops the commands that have not started. */
  clear(): void {
    this.commands = [];
  }

  private async runCommands(): Promise<void> {
    this.isRunning = true;
    for (let command = this.commands.shift(); command; command = this.commands.shift()) {
      await runWithTimeout(command).catch(console.error);
    }
    this.isRunning = false;
  }
}

function runWithTimeout(command: () => Promise<unknown>): Promise<unknown> {
  let timeoutId: ReturnType<typeof setTimeout>;
  return new Promise((resolve, reject) => {
    timeoutId = setTimeout(() => resolve(undefined), COMMAND_TIMEOUT_MS);
    command().then(resolve, reject);
  }).finally(() => clearTimeout(timeoutId));
}
