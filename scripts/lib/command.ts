/** Runs a command's body. A failure becomes one line on stderr and a non-zero exit. */
export function runCommand(main: () => Promise<void> | void): void {
  Promise.resolve()
    .then(main)
    .catch((error: unknown) => {
      const message = error instanceof Error ? error.message : String(error);
      console.error(message.replace(/\s*\n\s*/g, ' '));
      process.exit(1);
    });
}

/** Where the user ran the command: npm runs scripts from the project's root instead. */
export function callerFolder(): string {
  return process.env.INIT_CWD ?? process.cwd();
}
