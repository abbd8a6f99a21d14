import type {ReactNode} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {CatalogueListLoader} from '../../components/sync/CatalogueListLoader';
import {useNewsletterIssues} from '../../hooks/useNewsletterIssues';
import type {ScreenProps} from '../../navigation/routes';
import {IssueList} from './components/IssueList';

export function NewsletterScreen({
  navigation,
}: ScreenProps<'Newsletter'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Newsletter" />
      <CatalogueListLoader
        read={useNewsletterIssues()}
        emptyState={
          <EmptyState
            icon="newspaper-variant-outline"
            title="No issues yet"
            message="Our weekly picks and tips will appear here."
            action={{
              label: 'See offers',
              onPress: () => navigation.push('Offers'),
            }}
          />
        }>
        {issues => <IssueList issues={issues} />}
      </CatalogueListLoader>
    </Screen>
  );
}
