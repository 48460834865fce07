/** From `/t/<token>`, without the punctuation that messaging apps take along with a link. */
export const trackingToken = /^\/t\/([\w-]+)/.exec(location.pathname)?.[1] ?? '';

export const TRACKING_PATH = `/tracking/${trackingToken}`;
