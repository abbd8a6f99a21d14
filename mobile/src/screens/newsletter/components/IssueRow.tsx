import {useFocusEffect} from '@react-navigation/native';
import type {NewsletterIssue} from '@voltagora/domain';
import dayjs from 'dayjs';
import {useCallback, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {usePlatform} from '../../../context/ServicesContext';
import {useTheme} from '../../../context/ThemeContext';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {getIssuePath} from '../../../services/newsletterApi';
import {RADII} from '../../../theme';
import {formatDate} from '../../../utils/formatting';

function useIsIssueSaved(issueId: string): boolean {
  const {fileSystem} = usePlatform();
  // Holds an id, because FlashList reuses a row's state for other issues.
  const [savedId, setSavedId] = useState<string>();
  useFocusEffect(
    useCallback(() => {
      void fileSystem
        .hasFile(getIssuePath(issueId))
        .then(isSaved => isSaved && setSavedId(issueId));
    }, [fileSystem, issueId]),
  );
  return savedId === issueId;
}

export function IssueRow({issue}: {issue: NewsletterIssue}): ReactNode {
  const {colors} = useTheme();
  const navigation = useAppNavigation();
  const isSaved = useIsIssueSaved(issue.id);
  const date = dayjs(issue.weekOf);
  return (
    <Touchable
      onPress={() => navigation.push('NewsletterIssue', {issueId: issue.id})}>
      <Card padding={12} style={styles.card}>
        <View
          aria-hidden
          style={[styles.date, {backgroundColor: colors.primaryContainer}]}>
          <AppText variant="title" color="primaryText" allowFontScaling={false}>
            {date.format('D')}
          </AppText>
          <AppText variant="label" color="primaryText" allowFontScaling={false}>
            {date.format('MMM')}
          </AppText>
        </View>
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {issue.title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            Week of {formatDate(issue.weekOf)}
          </AppText>
          {isSaved && <Badge tone="success" label="Available offline" />}
        </View>
        <Icon name="chevron-right" size={20} color="textSecondary" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: 12},
  date: {
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
  },
  text: {flex: 1, gap: 3},
});
