import type {ReactNode} from 'react';
import {v5 as createNameUuid} from 'uuid';
import {EmptyState} from '../../components/EmptyState';
import {PdfDocumentView} from '../../components/PdfDocumentView';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useProducts} from '../../hooks/useProducts';
import type {ScreenProps} from '../../navigation/routes';

export function DatasheetScreen({
  route,
  navigation,
}: ScreenProps<'Datasheet'>): ReactNode {
  const {productId} = route.params;
  const {data: productsById, isLoading} = useProducts([productId]);
  const product = productsById?.get(productId);
  return (
    <Screen>
      <ScreenHeader title="Datasheet" />
      {product?.pdfUrl ? (
        <PdfDocumentView
          key={product.pdfUrl}
          url={product.pdfUrl}
          // Named by URL, so a replaced datasheet is downloaded again.
          path={`datasheets/${createNameUuid(product.pdfUrl, createNameUuid.URL)}.pdf`}
          title={`Datasheet of ${product.name}`}
        />
      ) : (
        !isLoading && (
          <EmptyState
            icon="file-remove-outline"
            title="No datasheet"
            message="This product no longer has a datasheet."
            action={{label: 'Go back', onPress: navigation.goBack}}
          />
        )
      )}
    </Screen>
  );
}
