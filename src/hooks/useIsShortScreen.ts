import { useWindowDimensions } from 'react-native';

const ROOMY_FROM_HEIGHT = 700;

/** True on a small phone or with large text, where a picture would push the work out of sight. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < ROOMY_FROM_HEIGHT;
}
