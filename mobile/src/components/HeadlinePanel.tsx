import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, LiveText} from './AppText';
import {GradientPanel} from './GradientPanel';
import {Icon, type IconName} from './Icon';

interface HeadlinePanelProps {
  icon: IconName;
  title: string;
  message: string;
  /** An `inverse` Button. */
  children?: ReactNode;
}

/** The brand gradient with a heading and a sentence, at the top of a screen. */
export function HeadlinePanel({
  icon,
  title,
  message,
  children,
}: HeadlinePanelProps): ReactNode {
  return (
    <GradientPanel style={styles.panel}>
      <View style={styles.row}>
        <Icon name={icon} size={34} color="onPrimary" />
        <View style={styles.text}>
          <LiveText role="heading" variant="title" color="onPrimary">
            {title}
          </LiveText>
          <AppText selectable variant="detail" color="onPrimaryMuted">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: 14, padding: 18},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  text: {flex: 1},
});
