/** Whether traffic to this host name or socket folder stays on the machine, and so needs no TLS. */
export function isThisHost(host: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[?::1\]?|(\/|%2F).*|)$/i.test(host);
}
