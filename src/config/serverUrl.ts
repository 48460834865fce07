/** The server's address as the app uses it. Anything but https:// is refused. */
export function secureServerUrl(setting: unknown): string {
  const address = /^https:\/\/([^\s/?#@]+[^\s?#]*?)\/*$/i.exec(String(setting).trim())?.[1];
  if (!address) {
    throw new Error("Build the app with PANNIER_SERVER_URL set to the server's https:// address.");
  }
  return `https://${address}`;
}
