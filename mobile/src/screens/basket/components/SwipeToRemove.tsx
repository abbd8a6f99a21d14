import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {Icon} from '../../../components/Icon';
import {useTheme} from '../../../context/ThemeContext';
import {RADII} from '../../../theme';

const REMOVAL_DISTANCE = 110;

function RemovalBackground({
  progress,
}: {
  progress: SharedValue<number>;
}): ReactNode {
  const {colors} = useTheme();
  // Hidden at rest, or it would tint the card's rounded corners.
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: progress.get() > 0 ? 1 : 0,
  }));
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.background,
        {backgroundColor: colors.discount},
        visibilityStyle,
      ]}>
      <Icon name="trash-can-outline" size={26} color="onPrimary" />
    </Animated.View>
  );
}

function renderBackground(progress: SharedValue<number>): ReactNode {
  return <RemovalBackground progress={progress} />;
}

/** Calls `onRemove` when its content is swiped to the left. */
export function SwipeToRemove({
  onRemove,
  children,
}: {
  onRemove(): void;
  /** With a mouse, the end of a swipe is also a press, which the content ignores by `isSwiping`. */
  children(isSwiping: boolean): ReactNode;
}): ReactNode {
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <Swipeable
      rightThreshold={REMOVAL_DISTANCE}
      overshootRight={false}
      renderRightActions={renderBackground}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={onRemove}>
      {children(isSwiping)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  background: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 28,
    borderRadius: RADII.card,
  },
});
