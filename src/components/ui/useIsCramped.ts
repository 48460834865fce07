import { useWindowDimensions } from 'react-native';

const ROOMY_FROM_WIDTH = 280;

/** True when text is so large that a name needs the whole line, or would break inside a word. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_FROM_WIDTH;
}
