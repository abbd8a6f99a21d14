import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, LiveText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {IconTile} from '../../../components/IconTile';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {RADII} from '../../../theme';

interface NotFoundCardProps {
  code: string;
  onEnterCode(): void;
  onDismiss(): void;
}

export function NotFoundCard({
  code,
  onEnterCode,
  onDismiss,
}: NotFoundCardProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Card padding={16} style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon="barcode-off" size={44} />
        <View style={styles.text}>
          <LiveText role="heading" variant="section">
            Product not found
          </LiveText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            Nothing matches {code}
          </AppText>
        </View>
        <IconButton
          variant="plain"
          icon="close"
          label="Dismiss"
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      </View>
      <Button
        label="Search instead"
        onPress={() => navigation.push('Search')}
      />
      <Button
        label="Enter code manually"
        variant="secondary"
        onPress={onEnterCode}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 12, borderRadius: RADII.dialog},
  summary: {flexDirection: 'row', alignItems: 'center', gap: 12},
  text: {flex: 1},
  dismissButton: {marginHorizontal: -10},
});
