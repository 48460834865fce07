export const SOCKET_PATH = '/ws';

/** A page with no news sends `ping` this often. Any client reconnects once it has heard nothing for the limit. */
export const HEARTBEAT_INTERVAL_S = 10;
export const HEARTBEAT_SILENCE_LIMIT_S = 25;

/** The close code for a token or link that is not, or no longer, valid. Do not reconnect. */
export const CLOSE_NOT_ALLOWED = 4401;
