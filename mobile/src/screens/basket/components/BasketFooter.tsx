import {formatPrice, type OrderTotals} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {selectUserId} from '../../../features/account/accountSlice';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../hooks/useAppStore';

interface BasketFooterProps {
  /** Null when no line can be ordered. */
  totals: OrderTotals | null;
  canCheckOut: boolean;
}

export function BasketFooter({
  totals,
  canCheckOut,
}: BasketFooterProps): ReactNode {
  const navigation = useAppNavigation();
  const isSignedIn = useAppSelector(selectUserId) !== undefined;
  return (
    <View style={styles.footer}>
      {totals && (
        <View accessible>
          <AppText variant="label" color="textSecondary">
            To pay
          </AppText>
          <AppText variant="title">{formatPrice(totals.totalCents)}</AppText>
        </View>
      )}
      <Button
        label="Checkout"
        disabled={!canCheckOut}
        onPress={() =>
          isSignedIn
            ? navigation.navigate('Checkout')
            : navigation.navigate('SignIn', {nextScreen: 'Checkout'})
        }
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 20,
    rowGap: 8,
  },
  button: {flexGrow: 1},
});
