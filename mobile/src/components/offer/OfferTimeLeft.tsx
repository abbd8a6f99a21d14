import type {WebOffer} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatTimeLeft, isEndingSoon} from '../../features/offers/offerPeriod';
import type {ColorToken} from '../../theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';

interface OfferTimeLeftProps {
  offer: WebOffer;
  nowMs: number;
  color?: ColorToken;
}

export function OfferTimeLeft({
  offer,
  nowMs,
  color = isEndingSoon(offer, nowMs) ? 'warningText' : 'textSecondary',
}: OfferTimeLeftProps): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name="clock-outline" size={14} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {formatTimeLeft(offer, nowMs)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 4},
  text: {flexShrink: 1},
});
