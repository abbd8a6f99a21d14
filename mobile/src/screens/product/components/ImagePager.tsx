import type {Product} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Pager} from '../../../components/Pager';
import {ProductImage} from '../../../components/product/ProductImage';
import {Touchable} from '../../../components/Touchable';
import {useAppNavigation} from '../../../hooks/useAppNavigation';

export function ImagePager({
  product: {id, imageUrls},
  height,
  widthFraction,
}: {
  product: Product;
  height: number;
  widthFraction: number;
}): ReactNode {
  const navigation = useAppNavigation();
  if (imageUrls.length === 0) {
    return <ProductImage url={null} style={styles.missingImage} />;
  }
  return (
    <Pager dotColor="primary" widthFraction={widthFraction}>
      {imageUrls.map((url, imageIndex) => (
        <Touchable
          key={imageIndex}
          aria-label={`Enlarge picture ${imageIndex + 1} of ${imageUrls.length}`}
          onPress={() =>
            navigation.push('Gallery', {productId: id, imageIndex})
          }>
          <ProductImage url={url} size="detail" style={{height}} />
        </Touchable>
      ))}
    </Pager>
  );
}

const styles = StyleSheet.create({missingImage: {flexGrow: 1, minHeight: 112}});
