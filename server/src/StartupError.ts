/** A start-up failure that the operator can fix. Its message is one line that names the setting to change. */
export class StartupError extends Error {}
