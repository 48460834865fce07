import { type ClientEvent, clientEventSchema, CLOSE_NOT_ALLOWED } from '@pannier/domain';

/** Stands in for the server's end of the socket. A test plays events, and reads what the app sent. */
export function createScriptedSocket(isToken: (token?: string) => boolean) {
  const open = new Set<ScriptedWebSocket>();
  const answers = new Map<string, (event: any) => object | void>();
  const script = {
    sent: [] as ClientEvent[],
    /** When each connection was tried. */
    attempts: [] as number[],
    /** `silent` keeps the socket open and lets nothing through. */
    state: 'up' as 'up' | 'silent' | 'down',
    emit: (event: object) => open.forEach((socket) => socket.deliver(event)),
    /** What the handler returns goes back to the app. */
    answer: (type: string, handler: (event: any) => object | void) => answers.set(type, handler),
    /** Closes the socket, and refuses new ones until `state` is `up` again. */
    drop(code = 1006) {
      script.state = 'down';
      open.forEach((socket) => socket.close(code));
    },
  };
  script.answer('ping', () => ({ type: 'pong' }));
  script.answer('hello', () => ({ type: 'ready' }));

  class ScriptedWebSocket extends EventTarget {
    readyState = 0;

    constructor() {
      super();
      script.attempts.push(Date.now());
      void Promise.resolve().then(() => {
        if (script.state === 'down' || this.readyState !== 0) return this.close(1006);
        this.readyState = 1;
        open.add(this);
        this.dispatchEvent(new Event('open'));
      });
    }

    deliver(event: object) {
      if (script.state !== 'up') return;
      const message = Object.assign(new Event('message'), { data: JSON.stringify(event) });
      void Promise.resolve().then(() => this.dispatchEvent(message));
    }

    send(frame: string) {
      if (script.state !== 'up') return;
      const event = clientEventSchema.parse(JSON.parse(frame));
      script.sent.push(event);
      if (event.type === 'hello' && !isToken(event.token)) return this.close(CLOSE_NOT_ALLOWED);
      const answer = answers.get(event.type)?.(event);
      if (answer) this.deliver(answer);
    }

    close(code = 1000) {
      this.readyState = 3;
      open.delete(this);
      this.dispatchEvent(Object.assign(new Event('close'), { code }));
    }
  }
  return Object.assign(script, { WebSocket: ScriptedWebSocket as any });
}
