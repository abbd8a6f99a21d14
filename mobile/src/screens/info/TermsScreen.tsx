import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import {RetailerLoader} from '../../components/retailer/RetailerLoader';
import {Screen, ScreenScrollView} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionHeader} from '../../components/SectionHeader';
import type {ScreenProps} from '../../navigation/routes';
import {parseTerms} from './parseTerms';

function TermsText({terms}: {terms: string}): ReactNode {
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      {parseTerms(terms).map(({type, text}, index) =>
        type === 'heading' ? (
          <SectionHeader key={index} title={text} style={styles.heading} />
        ) : (
          <AppText key={index} selectable color="neutralText">
            {text}
          </AppText>
        ),
      )}
    </ScreenScrollView>
  );
}

export function TermsScreen({navigation}: ScreenProps<'Terms'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Terms of Use" />
      <RetailerLoader>
        {({terms}) =>
          terms === null ? (
            <EmptyState
              icon="file-document-outline"
              title="No terms yet"
              message="Our terms of use will appear here once they’re published."
              action={{label: 'Go back', onPress: navigation.goBack}}
            />
          ) : (
            <TermsText terms={terms} />
          )
        }
      </RetailerLoader>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: 8, paddingBottom: 32},
  heading: {marginTop: 10},
});
