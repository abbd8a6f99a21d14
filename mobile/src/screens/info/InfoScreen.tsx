import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {HeadlinePanel} from '../../components/HeadlinePanel';
import {IconTile} from '../../components/IconTile';
import {ListRow, RowGroup} from '../../components/ListRow';
import {Screen, ScreenScrollView} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionHeader} from '../../components/SectionHeader';
import type {ScreenProps} from '../../navigation/routes';
import {NAVIGATION_TOPICS, TIPS, type HelpTopic} from './helpTopics';

function TopicList({topics}: {topics: readonly HelpTopic[]}): ReactNode {
  return (
    <RowGroup>
      {topics.map(({icon, title, text}) => (
        <View key={title} accessible style={styles.topic}>
          <IconTile icon={icon} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="detail" color="textSecondary">
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

export function InfoScreen({navigation}: ScreenProps<'Info'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Info" />
      <ScreenScrollView>
        <HeadlinePanel
          icon="lightning-bolt"
          title="Voltagora"
          message="The whole shop in your pocket, with or without a signal."
        />
        <RowGroup>
          <ListRow
            icon="file-document-outline"
            title="Terms of use"
            subtitle="What applies when you shop with us"
            onPress={() => navigation.navigate('Terms')}
          />
        </RowGroup>
        <SectionHeader title="Tips" />
        <TopicList topics={TIPS} />
        <SectionHeader title="Finding Your Way" />
        <TopicList topics={NAVIGATION_TOPICS} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topic: {flexDirection: 'row', gap: 12, padding: 14},
  text: {flex: 1, gap: 2},
});
