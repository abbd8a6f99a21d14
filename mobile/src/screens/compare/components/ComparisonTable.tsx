import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import type {PricedProduct} from '../../../catalogue/types';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {ProductImage} from '../../../components/product/ProductImage';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/ThemeContext';
import {toggleComparison} from '../../../features/browsing/browsingThunks';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppDispatch} from '../../../hooks/useAppStore';
import {PAGE_MARGIN} from '../../../theme';
import type {ComparisonRow} from '../comparisonRows';

const MIN_COLUMN_WIDTH = 136;

function ColumnHeader({product}: {product: PricedProduct}): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return (
    <View style={styles.cell}>
      <Touchable
        onPress={() =>
          navigation.push('ProductDetail', {productId: product.id})
        }
        style={styles.columnHeader}>
        <ProductImage url={product.imageUrls[0]} style={styles.image} />
        <AppText
          variant="captionStrong"
          numberOfLines={3}
          maxFontSizeMultiplier={1.4}>
          {product.name}
        </AppText>
      </Touchable>
      <IconButton
        variant="plain"
        color="onImage"
        icon="close"
        label={`Remove ${product.name}`}
        onPress={() => dispatch(toggleComparison(product.id))}
        style={styles.removeButton}
      />
    </View>
  );
}

function TableRow({label, values, isDifferent}: ComparisonRow): ReactNode {
  const {colors} = useTheme();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${isDifferent ? 'different' : 'same'}: ${values.join('; ')}`}
      style={[
        styles.row,
        {borderColor: colors.border},
        isDifferent && {backgroundColor: colors.primaryContainer},
      ]}>
      <View style={styles.rowLabel}>
        <AppText
          variant="label"
          color={isDifferent ? 'primaryText' : 'textSecondary'}>
          {label}
        </AppText>
        {isDifferent && (
          <Icon name="not-equal-variant" size={14} color="primaryText" />
        )}
      </View>
      <View style={styles.columns}>
        {values.map((value, index) => (
          <AppText
            key={index}
            variant={isDifferent ? 'name' : 'detail'}
            style={styles.cell}>
            {value}
          </AppText>
        ))}
      </View>
    </View>
  );
}

interface ComparisonTableProps {
  products: readonly PricedProduct[];
  rows: readonly ComparisonRow[];
}

/** Scrolls sideways as a whole, and down under the fixed product headers. */
export function ComparisonTable({
  products,
  rows,
}: ComparisonTableProps): ReactNode {
  const {width, fontScale} = useWindowDimensions();
  const tableWidth = Math.max(
    width - 2 * PAGE_MARGIN,
    products.length * MIN_COLUMN_WIDTH * fontScale,
  );
  return (
    <ScrollView horizontal contentContainerStyle={styles.content}>
      <Card padding={0} style={[styles.table, {width: tableWidth}]}>
        <View style={styles.columns}>
          {products.map(product => (
            <ColumnHeader key={product.id} product={product} />
          ))}
        </View>
        <ScrollView tabIndex={0}>
          {rows.map((row, index) => (
            <TableRow key={index} {...row} />
          ))}
        </ScrollView>
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: PAGE_MARGIN, paddingBottom: 8},
  table: {overflow: 'hidden'},
  columns: {flexDirection: 'row', paddingHorizontal: 4},
  cell: {flex: 1, paddingHorizontal: 6},
  columnHeader: {gap: 6, paddingVertical: 10},
  image: {height: 84},
  removeButton: {position: 'absolute', top: 2, right: 0},
  row: {gap: 2, paddingVertical: 8, borderTopWidth: 1},
  rowLabel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
  },
});
