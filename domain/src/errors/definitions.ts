/** Maps a stable error code to its HTTP status and English message. `{{name}}` is a parameter. */
export type ErrorDefinitions = Record<string, readonly [status: number, message: string]>;
