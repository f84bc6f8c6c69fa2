export type Permission = 'granted' | 'denied' | 'unasked';

export interface PendingNotification {
  /** Never used again for another day. */
  id: string;
  at: string;
  title: string;
  body: string;
}

export interface Notifications {
  permission(): Promise<Permission>;
  /** Shows the system's question, where the system still allows one. */
  requestPermission(): Promise<Permission>;
  /** Makes these the only notifications that are waiting. */
  schedule(pending: readonly PendingNotification[]): Promise<void>;
  /** Removes those that are waiting and those already shown. */
  clear(): Promise<void>;
  /**
   * Reports the id of each notification that the user taps, once. A tap from
   * before anything listened, such as the one that launched the app, comes first.
   */
  onTap(listener: (id: string) => void): () => void;
  /** Rejects where the settings cannot be opened. */
  openSettings(): Promise<void>;
}
