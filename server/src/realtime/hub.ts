import { type ClientEvent, CLOSE_NOT_ALLOWED, type Role, type ServerEvent } from '@pannier/domain';
import type { WebSocket } from 'ws';

// A client this far behind does better to reconnect and fetch.
const MAX_UNSENT_BYTES = 1024 * 1024;

export type Audience = Role | 'customer';

export interface Peer {
  audience: Audience;
  /** The account's id, or for a customer the order's. */
  id: string;
  /** Asked again whenever access may have been taken away. */
  stillAllowed: () => Promise<boolean>;
}

export type EventOf<Type> = Extract<ClientEvent, { type: Type }>;

/** Recognises one kind of credential in `hello`. */
type Doorkeeper = (hello: EventOf<'hello'>) => Promise<Peer | undefined>;

/** An event that it returns goes back to the sender. So does an `ApiError` that it throws. */
type EventHandler<Event> = (event: Event, peer: Peer) => Promise<ServerEvent | void>;

/** The sockets open on this server, by who holds them. */
export class SocketHub {
  readonly doorkeepers: Doorkeeper[] = [];
  private readonly handlers = new Map<string, EventHandler<ClientEvent>[]>();
  private readonly open: Record<Audience, Map<string, Map<WebSocket, Peer>>> = {
    rider: new Map(),
    agent: new Map(),
    customer: new Map(),
  };

  admit(doorkeeper: Doorkeeper): void {
    this.doorkeepers.push(doorkeeper);
  }

  on<Type extends ClientEvent['type']>(type: Type, handler: EventHandler<EventOf<Type>>): void {
    this.handlers.set(type, [...this.handlersOf(type), handler as EventHandler<ClientEvent>]);
  }

  handlersOf(type: ClientEvent['type']): EventHandler<ClientEvent>[] {
    return this.handlers.get(type) ?? [];
  }

  join(socket: WebSocket, peer: Peer): void {
    const holders = this.open[peer.audience];
    const sockets = holders.get(peer.id) ?? new Map<WebSocket, Peer>();
    holders.set(peer.id, sockets.set(socket, peer));
    socket.once('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) holders.delete(peer.id);
    });
  }

  has(audience: Audience, id: string): boolean {
    return this.open[audience].has(id);
  }

  count(audience: Audience): number {
    return this.open[audience].size;
  }

  connected(audience: Audience): string[] {
    return [...this.open[audience].keys()];
  }

  send(audience: Audience, id: string, event: ServerEvent): void {
    this.sendToEach(audience, [id], event);
  }

  sendToEach(audience: Audience, ids: Iterable<string>, event: ServerEvent): void {
    let frame: string | undefined;
    for (const id of ids) {
      if (this.has(audience, id)) this.sendJson(audience, id, (frame ??= JSON.stringify(event)));
    }
  }

  /** For an event that is already serialized. */
  sendJson(audience: Audience, id: string, frame: string): void {
    for (const socket of this.open[audience].get(id)?.keys() ?? []) sendFrame(socket, frame);
  }

  broadcast(audience: Audience, event: ServerEvent): void {
    this.sendToEach(audience, this.open[audience].keys(), event);
  }

  /** Closes those of these holders' sockets whose token or link has stopped working. */
  async recheck(audience: Audience, ids: string[]): Promise<void> {
    const sockets = ids.flatMap((id) => [...(this.open[audience].get(id) ?? [])]);
    await Promise.all(
      sockets.map(async ([socket, peer]) => {
        if (!(await peer.stillAllowed())) socket.close(CLOSE_NOT_ALLOWED);
      }),
    );
  }
}

function sendFrame(socket: WebSocket, frame: string): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else if (socket.readyState === socket.OPEN) socket.send(frame);
}

export function sendEvent(socket: WebSocket, event: ServerEvent): void {
  sendFrame(socket, JSON.stringify(event));
}
