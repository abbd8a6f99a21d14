import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsStacked} from '../hooks/useColumnCount';
import type {Tone} from '../theme';
import {AppText} from './AppText';
import {Card, Divider} from './Card';
import {Icon, type IconName} from './Icon';
import {IconTile} from './IconTile';
import {Touchable, type TouchableProps} from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** A count or a current value, before the chevron. */
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

/** A row of a RowGroup. Without `onPress` it is plain text. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  value,
  trailing,
  style,
  ...touchableProps
}: ListRowProps): ReactNode {
  const isStacked = useIsStacked();
  const valueText = value ? (
    <AppText variant="captionStrong" color="textSecondary">
      {value}
    </AppText>
  ) : null;
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          color={tone === 'danger' ? 'dangerText' : 'textPrimary'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {isStacked && valueText}
      </View>
      {!isStacked && valueText}
    </>
  );
  return touchableProps.onPress ? (
    <Touchable {...touchableProps} style={[styles.row, style]}>
      {content}
      {trailing === undefined ? (
        <Icon name="chevron-right" size={20} color="textSecondary" />
      ) : (
        trailing
      )}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>
      {content}
      {trailing}
    </View>
  );
}

export function RadioRow({
  isSelected,
  ...rowProps
}: ListRowProps & {isSelected: boolean}): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'primaryText' : 'textSecondary'}
        />
      }
    />
  );
}

interface RowGroupProps {
  label?: string;
  role?: 'radiogroup';
  children: ReactNode;
}

/** A card of rows with dividers between them, under an optional label. */
export function RowGroup({label, role, children}: RowGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      {label && (
        <AppText
          role="heading"
          variant="label"
          color="textSecondary"
          style={styles.label}>
          {label}
        </AppText>
      )}
      <Card padding={0} role={role} aria-label={role && label}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  text: {flex: 1, gap: 2},
  group: {gap: 8},
  label: {marginTop: 4},
});
