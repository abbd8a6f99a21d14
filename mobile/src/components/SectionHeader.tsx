import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {AppText} from './AppText';

interface SectionHeaderProps {
  title: string;
  /** A trailing TextButton. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  children,
  style,
}: SectionHeaderProps): ReactNode {
  const {colors} = useTheme();
  return (
    <View style={[styles.header, style]}>
      <View style={styles.heading}>
        <View style={[styles.accentBar, {backgroundColor: colors.accent}]} />
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
      </View>
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 28,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  heading: {flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 8},
  accentBar: {width: 4, height: 16, borderRadius: 2},
  title: {flexShrink: 1},
  // The 44-point touch target overlaps the gaps around the header.
  action: {marginVertical: -8},
});
