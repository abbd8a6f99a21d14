import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../hooks/useAppNavigation';
import {MIN_TOUCH_SIZE} from '../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

/** A sentence of `prefix` and "terms of use", all of which opens the terms. */
export function TermsLink({prefix}: {prefix: string}): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('Terms')}
      style={styles.link}>
      <AppText variant="caption" color="textSecondary" align="center">
        {prefix}{' '}
        <AppText variant="caption" color="primaryText" style={styles.emphasis}>
          terms of use
        </AppText>
        .
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the gaps around the sentence.
  link: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginTop: -12,
    marginBottom: -8,
  },
  emphasis: {fontWeight: '700'},
});
