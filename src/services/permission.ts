/** After `denied` the app may prompt again; after `blocked` only the system settings help. */
export type Permission = 'unasked' | 'granted' | 'denied' | 'blocked';
