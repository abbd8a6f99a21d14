import {FlashList} from '@shopify/flash-list';
import type {NewsletterIssue} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {gridStyles} from '../../../components/gridStyles';
import {LatestIssueCard} from '../../../components/newsletter/LatestIssueCard';
import {OfflineNote} from '../../../components/OfflineNote';
import {SectionHeader} from '../../../components/SectionHeader';
import {widthStyles} from '../../../components/widthStyles';
import {syncCatalogueNow} from '../../../features/lifecycle/syncThunks';
import {selectIsPushActive} from '../../../features/notifications/notificationsSelectors';
import {setPushEnabled} from '../../../features/notifications/notificationsThunks';
import {useAppDispatch, useAppSelector} from '../../../hooks/useAppStore';
import {useRefreshControl} from '../../../hooks/useRefreshControl';
import {BLOCK_GAP} from '../../../theme';
import {IssueRow} from './IssueRow';

export function IssueList({
  issues: [latestIssue, ...earlierIssues],
}: {
  issues: readonly NewsletterIssue[];
}): ReactNode {
  const dispatch = useAppDispatch();
  const isPushActive = useAppSelector(selectIsPushActive);
  const refreshControl = useRefreshControl(() => dispatch(syncCatalogueNow()));
  return (
    <FlashList
      data={earlierIssues}
      keyExtractor={issue => issue.id}
      renderItem={({item}) => (
        <View style={gridStyles.cell}>
          <IssueRow issue={item} />
        </View>
      )}
      ListHeaderComponent={
        <View style={[gridStyles.cell, styles.header]}>
          <OfflineNote message="Offline · Opened issues still work" />
          {latestIssue && <LatestIssueCard issue={latestIssue} />}
          {!isPushActive && (
            <Banner
              icon="bell-outline"
              message="Hear about new issues"
              action={{
                label: 'Turn on',
                onPress: () => dispatch(setPushEnabled(true)),
              }}
            />
          )}
          {earlierIssues.length > 0 && <SectionHeader title="Earlier Issues" />}
        </View>
      }
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={[widthStyles.readable, gridStyles.content]}
    />
  );
}

const styles = StyleSheet.create({header: {gap: BLOCK_GAP}});
