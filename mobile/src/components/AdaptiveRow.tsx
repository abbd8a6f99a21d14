import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsStacked} from '../hooks/useColumnCount';

/** Fills a parent row with a text and its action, which moves beneath the text at large font scales. */
export function AdaptiveRow({children}: {children: ReactNode}): ReactNode {
  return (
    <View style={useIsStacked() ? styles.stacked : styles.inline}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  stacked: {flex: 1, alignItems: 'flex-start'},
});
