import {StyleSheet} from 'react-native';
import {BLOCK_GAP, PAGE_MARGIN} from '../theme';

/** Spacing for a FlashList of cards, which has no `gap`: each cell carries half of it. */
export const gridStyles = StyleSheet.create({
  content: {
    paddingHorizontal: PAGE_MARGIN - BLOCK_GAP / 2,
    paddingBottom: PAGE_MARGIN - BLOCK_GAP / 2,
  },
  cell: {flexGrow: 1, padding: BLOCK_GAP / 2},
  card: {flexGrow: 1},
});
