import type {PushMessage} from '@voltagora/domain';
import dayjs from 'dayjs';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Icon, type IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {Touchable} from '../../../components/Touchable';
import {openMessage} from '../../../features/notifications/notificationsThunks';
import {useAppDispatch} from '../../../hooks/useAppStore';
import type {Tone} from '../../../theme';
import {formatDateTime} from '../../../utils/formatting';

const APPEARANCES: Record<PushMessage['type'], {icon: IconName; tone: Tone}> = {
  price_drop: {icon: 'trending-down', tone: 'success'},
  order_status: {icon: 'package-variant-closed', tone: 'primary'},
  new_offers: {icon: 'tag-outline', tone: 'danger'},
  newsletter: {icon: 'email-newsletter', tone: 'warning'},
};

function formatMessageTime(createdAt: string, nowMs: number): string {
  const time = dayjs(createdAt);
  const dayCount = dayjs(nowMs).startOf('day').diff(time.startOf('day'), 'day');
  const dayName = ['Today', 'Yesterday'][dayCount];
  return dayName
    ? `${dayName}, ${time.format('HH:mm')}`
    : formatDateTime(createdAt);
}

interface MessageCardProps {
  message: PushMessage;
  isNew: boolean;
  nowMs: number;
}

export function MessageCard({
  message,
  isNew,
  nowMs,
}: MessageCardProps): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <Card padding={0}>
      <Touchable
        onPress={() => dispatch(openMessage(message))}
        style={styles.content}>
        <IconTile {...APPEARANCES[message.type]} size={44} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{message.title}</AppText>
          <AppText variant="detail" color="textSecondary">
            {message.body}
          </AppText>
          <View style={styles.footer}>
            {isNew && <Badge tone="primary" label="New" />}
            <AppText variant="caption" color="textSecondary">
              {formatMessageTime(message.createdAt, nowMs)}
            </AppText>
          </View>
        </View>
        <Icon name="chevron-right" size={20} color="textSecondary" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12},
  text: {flex: 1, gap: 2},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    marginTop: 2,
  },
});
