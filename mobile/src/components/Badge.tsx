import {memo, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {RADII, TONES, type Tone} from '../theme';
import {AppText} from './AppText';

interface BadgeProps {
  label: string;
  tone: Tone;
  style?: StyleProp<ViewStyle>;
}

export const Badge = memo(function BadgeView({
  label,
  tone,
  style,
}: BadgeProps): ReactNode {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}, style]}>
      <AppText variant="badge" color={foreground}>
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADII.badge,
  },
});
