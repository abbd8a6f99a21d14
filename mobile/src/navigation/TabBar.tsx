import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../components/AppText';
import {CountBadge} from '../components/CountBadge';
import {Icon, type IconName} from '../components/Icon';
import {Touchable} from '../components/Touchable';
import {useTheme} from '../context/ThemeContext';
import {selectBasketItemCount} from '../features/basket/basketSelectors';
import {useAppSelector} from '../hooks/useAppStore';
import {RADII} from '../theme';
import {formatCount} from '../utils/formatting';
import type {TabParamList} from './routes';

type TabName = keyof TabParamList;

const TABS: Record<
  TabName,
  {label: string; icon: IconName; activeIcon: IconName}
> = {
  HomeTab: {
    label: 'Home',
    icon: 'home-variant-outline',
    activeIcon: 'home-variant',
  },
  CatalogueTab: {
    label: 'Catalogue',
    icon: 'view-grid-outline',
    activeIcon: 'view-grid',
  },
  ScanTab: {label: 'Scan', icon: 'barcode-scan', activeIcon: 'barcode-scan'},
  BasketTab: {label: 'Basket', icon: 'basket-outline', activeIcon: 'basket'},
  MoreTab: {
    label: 'More',
    icon: 'dots-horizontal-circle-outline',
    activeIcon: 'dots-horizontal-circle',
  },
};

interface TabButtonProps {
  name: TabName;
  routeKey: string;
  isActive: boolean;
  navigation: BottomTabBarProps['navigation'];
}

const TabButton = memo(function TabButtonView({
  name,
  routeKey,
  isActive,
  navigation,
}: TabButtonProps): ReactNode {
  const {colors} = useTheme();
  const {label, icon, activeIcon} = TABS[name];
  const itemCount = useAppSelector(state =>
    name === 'BasketTab' ? selectBasketItemCount(state) : 0,
  );
  const color = isActive ? 'primaryText' : 'textSecondary';

  function openTab(): void {
    // On the active tab, this event returns its stack to the first screen.
    navigation.emit({
      type: 'tabPress',
      target: routeKey,
      canPreventDefault: true,
    });
    if (!isActive) {
      navigation.navigate(name);
    }
  }

  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={
        itemCount > 0 ? `${label}, ${formatCount(itemCount, 'item')}` : label
      }
      onPress={openTab}
      style={styles.tab}>
      <View
        style={[
          styles.iconFrame,
          isActive && {backgroundColor: colors.primaryContainer},
        ]}>
        <Icon name={isActive ? activeIcon : icon} size={24} color={color} />
        {itemCount > 0 && <CountBadge count={itemCount} style={styles.badge} />}
      </View>
      <AppText
        variant="badge"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}>
        {label}
      </AppText>
    </Touchable>
  );
});

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const {colors} = useTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as TabName}
          isActive={index === state.index}
          routeKey={route.key}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', borderTopWidth: 1},
  tab: {flex: 1, alignItems: 'center', gap: 3, paddingTop: 8, paddingBottom: 6},
  iconFrame: {
    width: 54,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
  },
  badge: {top: -2, left: 31},
});
