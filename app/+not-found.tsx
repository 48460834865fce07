import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

/** A newer server may link to a screen that this version lacks. */
export default function UnknownRoute(): ReactElement {
  return <Redirect href="/" />;
}
