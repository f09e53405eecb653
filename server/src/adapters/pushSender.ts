export interface PushMessage {
  /** The native token: APNs when `platform` is "ios", FCM when it is "android". */
  pushId: string;
  platform: string;
  title: string;
  body: string;
  /**
   * A tap on the message opens `bookingId`, or `officeId` with `date` and `period` selected, or else
   * the inbox. An adapter forwards every key.
   */
  data: { bookingId?: string; officeId?: string; date?: string; period?: string };
}

export interface PushSender {
  /**
   * Resolves to "unregistered" if the push service no longer knows `pushId`, which deletes the
   * device. A rejection is retried.
   */
  send(message: PushMessage): Promise<"sent" | "unregistered">;
}
