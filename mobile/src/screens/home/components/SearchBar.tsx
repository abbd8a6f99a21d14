import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Touchable} from '../../../components/Touchable';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {RADII} from '../../../theme';

export function SearchBar(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Card padding={0} style={styles.bar}>
      <Touchable
        onPress={() => navigation.push('Search')}
        style={styles.searchButton}>
        <Icon name="magnify" size={20} color="textSecondary" />
        <AppText color="textSecondary" numberOfLines={1} style={styles.prompt}>
          Search products or codes
        </AppText>
      </Touchable>
      <IconButton
        variant="plain"
        color="primaryText"
        icon="barcode-scan"
        label="Scan a barcode"
        onPress={() => navigation.navigate('ScanTab')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', borderRadius: RADII.input},
  searchButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
  },
  prompt: {flex: 1},
});
