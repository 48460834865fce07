import type { ClientEvent, RiderEvent } from '@pannier/domain';

import type { AppThunk, Reaction } from '../store';

type Listener<Event> = (event: Event) => Reaction;

const listeners: { type: RiderEvent['type']; react: Listener<RiderEvent> }[] = [];

/** Call at module level. `ready` means that events may have been missed: catch up over HTTP. */
export function onSocketEvent<Type extends RiderEvent['type']>(
  type: Type,
  listener: Listener<Extract<RiderEvent, { type: Type }>>,
): void {
  listeners.push({ type, react: listener as Listener<RiderEvent> });
}

export function tellListeners(event: RiderEvent): AppThunk {
  return (dispatch) => {
    for (const { type, react } of listeners) if (type === event.type) dispatch(react(event));
  };
}

/** False when the socket is down. Nothing is held back for later. */
export function sendSocketEvent(event: ClientEvent): AppThunk<boolean> {
  return (_dispatch, getState, { session }) =>
    getState().connection.live && Boolean(session?.sendOnSocket?.(event));
}
