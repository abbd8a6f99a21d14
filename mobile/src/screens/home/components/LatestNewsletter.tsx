import type {ReactNode} from 'react';
import {LatestIssueCard} from '../../../components/newsletter/LatestIssueCard';
import {SectionHeader} from '../../../components/SectionHeader';
import {TextButton} from '../../../components/TextButton';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useNewsletterIssues} from '../../../hooks/useNewsletterIssues';

export function LatestNewsletter(): ReactNode {
  const navigation = useAppNavigation();
  const issue = useNewsletterIssues().data?.[0];
  return (
    issue && (
      <>
        <SectionHeader title="Newsletter">
          <TextButton
            label="See all"
            aria-label="See all newsletter issues"
            onPress={() => navigation.push('Newsletter')}
          />
        </SectionHeader>
        <LatestIssueCard issue={issue} />
      </>
    )
  );
}
