/** A missing prerequisite. Its message is one line that names the fix. */
export class SetupError extends Error {}
