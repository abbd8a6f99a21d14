import {useWindowDimensions} from 'react-native';

const MIN_COLUMN_WIDTH = 140;
const PREFERRED_COLUMN_WIDTH = 180;

/** Returns the columns of a card grid: two on a phone, more on a tablet, one with very large text. */
export function useColumnCount(): number {
  const {width, fontScale} = useWindowDimensions();
  const scaledWidth = width / Math.max(1, fontScale);
  return scaledWidth < 2 * MIN_COLUMN_WIDTH
    ? 1
    : Math.max(2, Math.floor(scaledWidth / PREFERRED_COLUMN_WIDTH));
}

/** Returns the columns of a list of wide cards: one on a phone, more on a tablet. */
export function useWideColumnCount(): number {
  return Math.max(1, Math.floor(useColumnCount() / 2));
}

/** Returns whether text is so large for the window that the parts of a row must stack. */
export function useIsStacked(): boolean {
  return useColumnCount() === 1;
}
