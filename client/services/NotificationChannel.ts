export interface ChannelMessage {
  title: string;
  body: string;
}

/** A way to alert a person to a notice. The bell, the list and e-mail all work without one. */
export interface NotificationChannel {
  register(): Promise<void>;
  onMessage(listener: (message: ChannelMessage) => void): () => void;
  showLocal(title: string, body: string): void;
}
