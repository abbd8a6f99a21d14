import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {LiveText} from '../../../components/AppText';
import {useTheme} from '../../../context/ThemeContext';
import {RADII} from '../../../theme';

/** An aiming guide over the camera. Barcodes outside it are read too. */
export function Viewfinder({isLookingUp}: {isLookingUp: boolean}): ReactNode {
  const {colors} = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.frame, {borderColor: colors.onPrimaryMuted}]}>
        <View
          style={[
            styles.line,
            {
              backgroundColor: colors.discount,
              boxShadow: `0 0 8px ${colors.discount}`,
            },
          ]}
        />
      </View>
      <View style={[styles.hint, {backgroundColor: colors.scrim}]}>
        <LiveText variant="name" color="onPrimary" align="center">
          {isLookingUp ? 'Looking it up…' : 'Point the camera at a barcode'}
        </LiveText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingTop: 12,
  },
  frame: {
    width: 280,
    maxWidth: '100%',
    // Shrinks on a small phone to leave room for the card below.
    flexGrow: 1,
    minHeight: 56,
    maxHeight: 170,
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderWidth: 3,
    borderRadius: RADII.dialog,
  },
  line: {height: 2, borderRadius: 1},
  hint: {paddingHorizontal: 14, paddingVertical: 8, borderRadius: RADII.chip},
});
