import type {WebOffer} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {EmptyState, ErrorState} from '../../../components/EmptyState';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {CatalogueGate} from '../../../components/sync/CatalogueGate';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useOffers} from '../../../hooks/useOffers';

interface OffersLoaderProps {
  skeleton: ReactNode;
  /** Called with at least one offer. */
  children(offers: readonly WebOffer[]): ReactNode;
}

/** The body of a screen of offers, with its loading, error, empty and offline states. */
export function OffersLoader({
  skeleton,
  children,
}: OffersLoaderProps): ReactNode {
  const navigation = useAppNavigation();
  const {data: offers, hasFailed, retryRead} = useOffers();

  function renderContent(): ReactNode {
    if (!offers) {
      return hasFailed ? <ErrorState onRetry={retryRead} /> : skeleton;
    }
    return offers.length > 0 ? (
      children(offers)
    ) : (
      <EmptyState
        icon="tag-outline"
        title="No offers right now"
        message="New ones arrive often. Until then, there’s plenty in the catalogue."
        action={{
          label: 'Browse the catalogue',
          onPress: () => navigation.popTo('Tabs', {screen: 'CatalogueTab'}),
        }}
      />
    );
  }

  return (
    <CatalogueGate>
      <OfflineBanner />
      {renderContent()}
    </CatalogueGate>
  );
}
