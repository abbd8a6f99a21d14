import type {NewsletterIssue} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {formatDate} from '../../utils/formatting';
import {AppText} from '../AppText';
import {Badge} from '../Badge';
import {GradientPanel} from '../GradientPanel';
import {Touchable} from '../Touchable';
import {NewsletterIllustration} from './NewsletterIllustration';

export function LatestIssueCard({issue}: {issue: NewsletterIssue}): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() => navigation.push('NewsletterIssue', {issueId: issue.id})}>
      <GradientPanel style={styles.panel}>
        <View style={styles.text}>
          <Badge tone="highlight" label="Latest issue" />
          <AppText variant="section" color="onPrimary" numberOfLines={3}>
            {issue.title}
          </AppText>
          <AppText variant="caption" color="onPrimaryMuted">
            Week of {formatDate(issue.weekOf)}
          </AppText>
        </View>
        <NewsletterIllustration />
      </GradientPanel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: {flexDirection: 'row', alignItems: 'center', gap: 12, padding: 18},
  text: {flex: 1, gap: 6},
});
