/** `PushGateway.register` rejects with it when the user has refused notifications. */
export class PushPermissionError extends Error {}
