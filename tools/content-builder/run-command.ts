import { getErrorMessage } from './error-message';

/** Runs a command's entry function. A rejection prints its message and sets exit code 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(getErrorMessage(error));
    process.exitCode = 1;
  });
}
