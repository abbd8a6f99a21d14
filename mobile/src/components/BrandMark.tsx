import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {GradientPanel} from './GradientPanel';
import {Icon} from './Icon';

export function BrandMark({size = 36}: {size?: number}): ReactNode {
  return (
    <GradientPanel
      style={[
        styles.mark,
        {width: size, height: size, borderRadius: size * 0.3},
      ]}>
      <Icon name="lightning-bolt" size={size * 0.6} color="onPrimary" />
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  mark: {alignItems: 'center', justifyContent: 'center'},
});
