import {Children, useState, type ReactNode} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../context/ThemeContext';
import {PAGE_MARGIN, type ColorToken} from '../theme';

interface PagerProps {
  children: ReactNode;
  dotColor: ColorToken;
  /** The share of the window's width that a page and its margins take. */
  widthFraction?: number;
}

/** Swipeable pages that span a ScreenScrollView, with position dots over their lower edge. */
export function Pager({
  children,
  dotColor,
  widthFraction = 1,
}: PagerProps): ReactNode {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const pageWidth =
    (useWindowDimensions().width - insets.left - insets.right) * widthFraction;
  const [activeIndex, setActiveIndex] = useState(0);
  const pages = Children.toArray(children);
  return (
    <View style={styles.pager}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({nativeEvent}) =>
          setActiveIndex(Math.round(nativeEvent.contentOffset.x / pageWidth))
        }>
        {Children.map(pages, page => (
          <View style={[styles.page, {width: pageWidth}]}>{page}</View>
        ))}
      </ScrollView>
      {pages.length > 1 && (
        <View aria-hidden style={styles.dots}>
          {pages.map((_page, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                index === activeIndex && styles.activeDot,
                {backgroundColor: colors[dotColor]},
              ]}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {marginHorizontal: -PAGE_MARGIN},
  page: {flexGrow: 1, paddingHorizontal: PAGE_MARGIN},
  dots: {
    position: 'absolute',
    bottom: 8,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 5,
    pointerEvents: 'none',
  },
  dot: {width: 6, height: 6, borderRadius: 3, opacity: 0.3},
  activeDot: {width: 18, opacity: 1},
});
