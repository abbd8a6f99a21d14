import {
  calculateFreeDeliveryShortfall,
  FREE_DELIVERY_THRESHOLD_CENTS,
} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {LiveText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {describeFreeDelivery} from '../../../components/order/deliveryText';
import {ProgressBar} from '../../../components/ProgressBar';

export function FreeDeliveryCard({
  subtotalCents,
}: {
  subtotalCents: number;
}): ReactNode {
  const shortfallCents = calculateFreeDeliveryShortfall(subtotalCents);
  const isFree = shortfallCents === 0;
  return (
    <Card padding={12} style={styles.card}>
      <IconTile
        icon={isFree ? 'truck-check-outline' : 'truck-fast-outline'}
        tone={isFree ? 'success' : 'primary'}
      />
      <View style={styles.progress}>
        <LiveText variant="captionStrong">
          {describeFreeDelivery(shortfallCents)}
        </LiveText>
        <ProgressBar
          label="Progress towards free delivery"
          fraction={subtotalCents / FREE_DELIVERY_THRESHOLD_CENTS}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: 12},
  progress: {flex: 1, gap: 6},
});
