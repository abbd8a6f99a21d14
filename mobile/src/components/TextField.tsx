import {useState, type ReactNode, type Ref} from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {RADII, TEXT_VARIANTS} from '../theme';
import {AppText, LiveText} from './AppText';
import {Icon, type IconName} from './Icon';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name, shown above the field unless `isLabelHidden`. */
  label: string;
  isLabelHidden?: boolean;
  errorMessage?: string;
  icon?: IconName;
  /** A plain IconButton inside the field. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const {colors, isDark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primaryText : colors.inputBorder;
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="captionStrong">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.frame,
          {
            backgroundColor: colors.surface,
            borderColor: errorMessage ? colors.dangerText : validBorderColor,
          },
        ]}>
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, {color: colors.textPrimary}]}
        />
        {trailing}
      </View>
      {errorMessage ? (
        <LiveText role="alert" variant="caption" color="dangerText">
          {errorMessage}
        </LiveText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: 8,
    paddingLeft: 0,
    paddingRight: 8,
    fontSize: TEXT_VARIANTS.body.fontSize,
    // The frame's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
