import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useAppNavigation} from '../hooks/useAppNavigation';
import {MIN_TOUCH_SIZE, PAGE_MARGIN} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

// A longer title uses a smaller style, two lines of which fit the height of the buttons.
const MAX_SHORT_TITLE_LENGTH = 20;
const NARROW_WINDOW_WIDTH = 360;

interface ScreenHeaderProps {
  /** A string becomes the heading; an element, such as a search field, takes its space. */
  title?: ReactNode;
  /** Replaces the back button. The first screen of a tab passes null. */
  leading?: ReactNode;
  /** Trailing IconButtons. */
  children?: ReactNode;
}

function BackButton(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="chevron-left"
      label="Back"
      onPress={() => navigation.goBack()}
    />
  );
}

export function ScreenHeader({
  title,
  leading = <BackButton />,
  children,
}: ScreenHeaderProps): ReactNode {
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <AppText
            role="heading"
            variant={title.length > MAX_SHORT_TITLE_LENGTH ? 'price' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={isNarrow ? 1.15 : 1.4}>
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 6,
    paddingBottom: 10,
  },
  title: {flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
});
