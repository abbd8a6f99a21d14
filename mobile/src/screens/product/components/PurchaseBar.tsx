import {isOrderable, MIN_LINE_QTY} from '@voltagora/domain';
import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {PricedProduct} from '../../../catalogue/types';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {QuantityStepper} from '../../../components/QuantityStepper';
import {addToBasket} from '../../../features/basket/basketThunks';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppDispatch} from '../../../hooks/useAppStore';

export function PurchaseBar({product}: {product: PricedProduct}): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [qty, setQty] = useState(MIN_LINE_QTY);

  if (isOrderable(product)) {
    return (
      <View style={styles.bar}>
        <QuantityStepper
          qty={qty}
          productName={product.name}
          onChange={setQty}
        />
        <Button
          label="Add to basket"
          icon="basket-plus-outline"
          onPress={() => {
            dispatch(addToBasket(product, qty));
            setQty(MIN_LINE_QTY);
          }}
          style={styles.button}
        />
      </View>
    );
  }
  return product.stockStatus === 'out_of_stock' ? (
    <Banner
      icon="package-variant-closed-remove"
      tone="neutral"
      message="This product can’t be ordered until it’s back in stock."
    />
  ) : (
    <Button
      label="Find a store"
      icon="store-marker-outline"
      onPress={() =>
        navigation.popTo('Tabs', {
          screen: 'MoreTab',
          params: {screen: 'Stores', initial: false, pop: true},
        })
      }
    />
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: 8},
  button: {flex: 1, paddingHorizontal: 8},
});
