import type {NewsletterDocument} from '@voltagora/domain';
import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ErrorState} from '../../../components/EmptyState';
import {useServices} from '../../../context/ServicesContext';
import {routeRequested} from '../../../features/lifecycle/lifecycleSlice';
import {useAppDispatch} from '../../../hooks/useAppStore';
import {useLinkOpener} from '../../../hooks/useLinkOpener';
import {parseDeepLink} from '../../../utils/deepLinks';
import {parseExternalLink} from '../../../utils/externalLinks';

export function IssueDocument({issue}: {issue: NewsletterDocument}): ReactNode {
  const dispatch = useAppDispatch();
  const {platform, toasts} = useServices();
  const [openLink, fallbackSheet] = useLinkOpener();
  const [hasFailed, setHasFailed] = useState(false);

  function handleLinkPress(url: string): void {
    const route = parseDeepLink(url);
    const externalLink = parseExternalLink(url);
    if (route) {
      dispatch(routeRequested(route));
    } else if (externalLink) {
      openLink(externalLink);
    } else {
      toasts.showToast({type: 'error', message: 'This link can’t be opened.'});
    }
  }

  return hasFailed ? (
    <ErrorState
      title="This issue won’t open"
      onRetry={() => setHasFailed(false)}
    />
  ) : (
    <View style={styles.viewer}>
      <platform.HtmlView
        html={issue.html}
        baseUrl={issue.htmlUrl}
        title={issue.title}
        onLinkPress={handleLinkPress}
        onError={() => setHasFailed(true)}
      />
      {fallbackSheet}
    </View>
  );
}

const styles = StyleSheet.create({viewer: {flex: 1}});
