import {useEffect, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {useTheme} from '../context/ThemeContext';
import {
  BLOCK_GAP,
  MIN_TOUCH_SIZE,
  MOTION_DURATION_MS,
  PAGE_MARGIN,
  RADII,
} from '../theme';
import {AppText} from './AppText';
import {Overlay} from './Overlay';
import {widthStyles} from './widthStyles';

const DISMISS_DISTANCE = 96;
const TIMING = {duration: MOTION_DURATION_MS};

interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose(): void;
  headerAction?: ReactNode;
  footer?: ReactNode;
  /** A ScreenScrollView or a list; it shrinks to fit the screen. */
  children: ReactNode;
}

function SheetPanel({
  title,
  onClose,
  headerAction,
  footer,
  children,
}: SheetProps): ReactNode {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(DISMISS_DISTANCE);
  useEffect(() => offsetY.set(withTiming(0, TIMING)), [offsetY]);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offsetY.get()}],
  }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({translationY}) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({translationY}) => {
      if (translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      }
      offsetY.set(withTiming(0, TIMING));
    });

  return (
    <Animated.View
      style={[
        widthStyles.readable,
        styles.panel,
        {
          backgroundColor: colors.surface,
          paddingBottom: Math.max(insets.bottom, BLOCK_GAP),
        },
        offsetStyle,
      ]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View
            style={[styles.handle, {backgroundColor: colors.inputBorder}]}
          />
          <View style={styles.header}>
            <AppText
              role="heading"
              variant="title"
              maxFontSizeMultiplier={1.4}
              style={styles.title}>
              {title}
            </AppText>
            {headerAction}
          </View>
        </View>
      </GestureDetector>
      {children}
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

/** A bottom sheet that also closes when its header is dragged down. */
export function Sheet(props: SheetProps): ReactNode {
  return (
    <Overlay
      isVisible={props.isVisible}
      title={props.title}
      justifyContent="flex-end"
      onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '92%',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: 10,
    borderRadius: 3,
  },
  header: {
    minHeight: MIN_TOUCH_SIZE + 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: PAGE_MARGIN,
  },
  title: {flex: 1},
  footer: {gap: 8, paddingHorizontal: PAGE_MARGIN, paddingTop: BLOCK_GAP},
});
