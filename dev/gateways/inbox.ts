export interface InboxEntry {
  id: string;
  kind: 'mail' | 'sms' | 'push' | 'relay';
  /** An address, a phone number, or a push's recipient. */
  to: string;
  title: string;
  text: string;
  /** A push's kind, such as `en_route`. */
  tag?: string;
  url?: string;
  atMs: number;
}

const ENTRIES_KEPT = 100;

/** What the server has sent to the outside world, newest first. */
export class Inbox {
  entries: InboxEntry[] = [];

  /** A repeat under the same id is dropped, as a real gateway would. */
  add(entry: Omit<InboxEntry, 'atMs'>): void {
    if (this.entries.some(({ id, kind }) => id === entry.id && kind === entry.kind)) return;
    this.entries = [{ ...entry, atMs: Date.now() }, ...this.entries].slice(0, ENTRIES_KEPT);
  }
}
