import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ComponentProps, type ReactNode, type Ref} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../context/ThemeContext';
import {BLOCK_GAP, PAGE_MARGIN} from '../theme';
import {widthStyles} from './widthStyles';

interface ScreenProps {
  children: ReactNode;
  /** The main action, pinned above the home bar, the tab bar or the keyboard. */
  footer?: ReactNode;
}

/** The root of every screen: background, safe areas and keyboard avoidance. */
export function Screen({children, footer}: ScreenProps): ReactNode {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <View style={[styles.fill, !footer && {marginBottom: bottomInset}]}>
        {children}
      </View>
      {footer && (
        <View
          style={[
            styles.footer,
            {
              backgroundColor: colors.surface,
              borderColor: colors.border,
              paddingBottom: Math.max(bottomInset, BLOCK_GAP),
            },
          ]}>
          <View style={[widthStyles.readable, styles.footerContent]}>
            {footer}
          </View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

/** A screen's scrolling body, with the page margins and a gap between its children. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ComponentProps<typeof ScrollView> & {ref?: Ref<ScrollView>}): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      {...scrollViewProps}
      contentContainerStyle={[
        widthStyles.readable,
        styles.content,
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  footer: {paddingTop: BLOCK_GAP, borderTopWidth: 1},
  footerContent: {gap: 8, paddingHorizontal: PAGE_MARGIN},
  content: {
    flexGrow: 1,
    gap: BLOCK_GAP,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 4,
    paddingBottom: PAGE_MARGIN,
  },
});
