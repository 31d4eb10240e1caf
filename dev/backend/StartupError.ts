/** A problem with the developer's machine. Its message says what to do, and no stack is printed. */
export class StartupError extends Error {}
