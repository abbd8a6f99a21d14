import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {EmptyState, ErrorState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {selectIsOffline} from '../../features/lifecycle/lifecycleSlice';
import {useAppSelector} from '../../hooks/useAppStore';
import {useNewsletterIssues} from '../../hooks/useNewsletterIssues';
import {useRetryToast} from '../../hooks/useRetryToast';
import type {ScreenProps} from '../../navigation/routes';
import {hasErrorCode} from '../../services/apiError';
import {getErrorMessage} from '../../services/errorMessages';
import {useGetNewsletterIssueQuery} from '../../services/newsletterApi';
import {BLOCK_GAP, PAGE_MARGIN, RADII} from '../../theme';
import {formatDate} from '../../utils/formatting';
import {IssueDocument} from './components/IssueDocument';

export function NewsletterIssueScreen({
  route,
  navigation,
}: ScreenProps<'NewsletterIssue'>): ReactNode {
  const {issueId} = route.params;
  const isOffline = useAppSelector(selectIsOffline);
  const {data: issues, isLoading} = useNewsletterIssues();
  // A link or a notification can name an issue that the local catalogue lacks.
  const htmlUrl = issues?.find(({id}) => id === issueId)?.htmlUrl;
  const {
    data: issue,
    error,
    isFetching,
    refetch,
  } = useGetNewsletterIssueQuery({issueId, htmlUrl}, {skip: isLoading});
  const isRemoved = hasErrorCode(error, 'not_found');
  useRetryToast({error: isRemoved ? undefined : error, refetch});

  function renderBody(): ReactNode {
    if (isRemoved) {
      return (
        <EmptyState
          icon="newspaper-remove"
          title="Issue not found"
          message="This issue of the newsletter is no longer available."
          action={{label: 'Go back', onPress: navigation.goBack}}
        />
      );
    }
    if (issue) {
      return <IssueDocument issue={issue} />;
    }
    if (!error || isFetching) {
      return (
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock height={340} borderRadius={RADII.dialog} />
          <SkeletonBlock width="55%" height={22} />
          <SkeletonBlock height={180} borderRadius={RADII.card} />
        </Skeleton>
      );
    }
    return isOffline ? (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title="Not downloaded yet"
        message="Connect to the internet once, and this issue stays on your phone."
      />
    ) : (
      <ErrorState
        title="This issue didn’t load"
        message={getErrorMessage(error)}
        onRetry={refetch}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={issue ? `Week of ${formatDate(issue.weekOf)}` : 'Newsletter'}
      />
      {renderBody()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: {flex: 1, gap: BLOCK_GAP, padding: PAGE_MARGIN, overflow: 'hidden'},
});
