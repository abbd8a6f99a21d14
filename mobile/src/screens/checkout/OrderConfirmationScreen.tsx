import {formatPrice, type Order} from '@voltagora/domain';
import {useEffect, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {AppText, LiveText} from '../../components/AppText';
import {GradientPanel} from '../../components/GradientPanel';
import {IconTile} from '../../components/IconTile';
import {ListRow, RowGroup} from '../../components/ListRow';
import {describeAddress} from '../../components/order/deliveryText';
import {OrderLoader} from '../../components/order/OrderLoader';
import {OrderSummary} from '../../components/order/OrderSummary';
import {Screen, ScreenScrollView} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {selectUser} from '../../features/account/accountSlice';
import {useAppSelector} from '../../hooks/useAppStore';
import {useRouteRemoval} from '../../hooks/useRouteRemoval';
import type {ScreenProps} from '../../navigation/routes';
import {DelayedButton} from './components/DelayedButton';

function OrderNumberPanel({order}: {order: Order}): ReactNode {
  const email = useAppSelector(state => selectUser(state)?.email);
  const scale = useSharedValue(0.4);
  useEffect(
    () => scale.set(withSpring(1, {duration: 500, dampingRatio: 0.6})),
    [scale],
  );
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));
  return (
    <GradientPanel style={styles.panel}>
      <Animated.View style={[styles.checkMark, scaleStyle]}>
        <IconTile icon="check-bold" tone="success" size={64} isRound />
      </Animated.View>
      <LiveText variant="bodyStrong" color="onPrimary" align="center">
        Thank you! Your order number is
      </LiveText>
      <AppText selectable variant="display" color="onPrimary" align="center">
        {order.number}
      </AppText>
      <AppText
        variant="detail"
        color="onPrimaryMuted"
        align="center">{`A confirmation is on its way to ${email}.`}</AppText>
    </GradientPanel>
  );
}

export function OrderConfirmationScreen({
  navigation,
  route,
}: ScreenProps<'OrderConfirmation'>): ReactNode {
  const {orderId} = route.params;
  const removeRoutes = useRouteRemoval();
  useEffect(() => removeRoutes(['Checkout']), [removeRoutes]);
  return (
    <Screen
      footer={
        <DelayedButton
          label="Continue shopping"
          onPress={() => navigation.popTo('Tabs', {screen: 'HomeTab'})}
        />
      }>
      <ScreenHeader title="Order placed" leading={null} />
      <OrderLoader orderId={orderId}>
        {order => (
          <ScreenScrollView>
            <OrderNumberPanel order={order} />
            <RowGroup>
              <ListRow
                icon="cash"
                title={`Pay ${formatPrice(order.totalCents)} in cash`}
                subtitle={`On delivery to ${describeAddress(order.address)}`}
              />
              <ListRow
                icon="truck-fast-outline"
                title="Follow this order"
                subtitle="Status, tracking and cancellation"
                onPress={() => navigation.replace('OrderDetail', {orderId})}
              />
            </RowGroup>
            <OrderSummary lines={order.lines} totals={order} />
          </ScreenScrollView>
        )}
      </OrderLoader>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: {gap: 4, padding: 20},
  checkMark: {alignSelf: 'center', marginBottom: 8},
});
