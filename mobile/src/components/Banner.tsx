import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {RADII, TONES, type Tone} from '../theme';
import {AdaptiveRow} from './AdaptiveRow';
import {LiveText} from './AppText';
import type {ButtonAction} from './Button';
import {Icon, type IconName} from './Icon';
import {TextButton} from './TextButton';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon,
  message,
  tone = 'primary',
  action,
  style,
}: BannerProps): ReactNode {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  return (
    <View style={[styles.banner, {backgroundColor: colors[background]}, style]}>
      <Icon name={icon} size={18} color={foreground} />
      <AdaptiveRow>
        <LiveText
          variant="captionStrong"
          color={foreground}
          style={styles.message}>
          {message}
        </LiveText>
        {action && <TextButton {...action} color="textPrimary" />}
      </AdaptiveRow>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: RADII.input,
  },
  message: {flexShrink: 1, paddingVertical: 9},
});
