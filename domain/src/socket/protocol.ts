export const SOCKET_PATH = '/ws';

/** A page with no news sends `ping` this often. Any client reconnects once it has heard nothing for the limit. */
export const HEARTBEAT_INTERVAL_S = 10;
export const HEARTBEAT_SILENCE_LIMIT_S = 25;

/** The app sends `ping` once it has heard nothing for this long, since a rider pays for it all shift. */
export const RIDER_HEARTBEAT_S = 15;
/** The server ends a socket that says nothing, so news puts a `ping` off only this long after the app last spoke. */
export const RIDER_LONGEST_QUIET_S = 45;

/** The close code for a token or link that is not, or no longer, valid. Do not reconnect. */
export const CLOSE_NOT_ALLOWED = 4401;
