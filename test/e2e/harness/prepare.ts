import { buildApp, buildPages } from './builds';

/** Builds once what all workers share. */
export default async function prepare() {
  await Promise.all([buildApp(), buildPages()]);
}
