import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {GradientPanel} from '../../../components/GradientPanel';
import {HeadlinePanel} from '../../../components/HeadlinePanel';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/ThemeContext';
import {
  selectExpiredAccount,
  selectUser,
} from '../../../features/account/accountSlice';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../hooks/useAppStore';

function formatInitials(name: string): string {
  return name
    .split(/\s+/, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function AccountCard(): ReactNode {
  const {colors} = useTheme();
  const navigation = useAppNavigation();
  const user = useAppSelector(selectUser);
  const isReturning = useAppSelector(selectExpiredAccount) !== null;

  if (!user) {
    return (
      <HeadlinePanel
        icon="account-circle-outline"
        title={isReturning ? 'Welcome back' : 'Welcome'}
        message="Order, follow deliveries and keep one basket on all your devices.">
        <Button
          label="Sign in"
          variant="inverse"
          onPress={() => navigation.navigate('SignIn')}
        />
      </HeadlinePanel>
    );
  }
  return (
    <Touchable
      aria-label={`Account, ${user.name}, ${user.email}`}
      onPress={() => navigation.navigate('Account')}>
      <GradientPanel style={styles.panel}>
        <View style={[styles.avatar, {backgroundColor: colors.onPrimary}]}>
          <AppText variant="section" color="primary" allowFontScaling={false}>
            {formatInitials(user.name)}
          </AppText>
        </View>
        <View style={styles.text}>
          <AppText variant="section" color="onPrimary" numberOfLines={2}>
            {user.name}
          </AppText>
          <AppText variant="detail" color="onPrimaryMuted" numberOfLines={1}>
            {user.email}
          </AppText>
        </View>
        <Icon name="chevron-right" color="onPrimary" />
      </GradientPanel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 20,
  },
  avatar: {
    width: 52,
    height: 52,
    borderRadius: 26,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: {flex: 1},
});
