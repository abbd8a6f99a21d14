import type {Product} from '@voltagora/domain';
import {Fragment, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card, Divider} from '../../../components/Card';
import {SectionHeader} from '../../../components/SectionHeader';
import {TextButton} from '../../../components/TextButton';
import {useAppNavigation} from '../../../hooks/useAppNavigation';

export function Specifications({product}: {product: Product}): ReactNode {
  const navigation = useAppNavigation();
  const rows = Object.entries(product.specs);
  if (product.barcodes.length > 0) {
    rows.push(['Barcode', product.barcodes.join('\n')]);
  }
  if (rows.length === 0 && !product.pdfUrl) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Specifications">
        {product.pdfUrl && (
          <TextButton
            label="Datasheet"
            icon="file-pdf-box"
            onPress={() =>
              navigation.push('Datasheet', {productId: product.id})
            }
          />
        )}
      </SectionHeader>
      {rows.length > 0 && (
        <Card role="list" aria-label="Specifications" style={styles.table}>
          {rows.map(([key, value], index) => (
            <Fragment key={index}>
              {index > 0 && <Divider />}
              <View accessible role="listitem" style={styles.row}>
                <AppText
                  variant="detail"
                  color="textSecondary"
                  style={styles.key}>
                  {key}
                </AppText>
                <AppText variant="name" style={styles.value}>
                  {value}
                </AppText>
              </View>
            </Fragment>
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  table: {paddingVertical: 2},
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 16,
    paddingVertical: 9,
  },
  key: {width: '48%'},
  value: {flex: 1},
});
