import type {ReactNode} from 'react';
import {useFormState} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Touchable} from '../../../components/Touchable';
import {widthStyles} from '../../../components/widthStyles';
import {useTheme} from '../../../context/ThemeContext';
import type {CheckoutDraft} from '../../../features/checkout/checkoutForm';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {MIN_TOUCH_SIZE, PAGE_MARGIN} from '../../../theme';
import {
  CHECKOUT_STEPS,
  findInvalidField,
  type CheckoutStep,
} from '../checkoutSteps';

interface StepIndicatorProps {
  currentStep: CheckoutStep;
  onSelect(step: CheckoutStep): void;
}

export function StepIndicator({
  currentStep,
  onSelect,
}: StepIndicatorProps): ReactNode {
  const {colors} = useTheme();
  const {errors} = useFormState<CheckoutDraft>();
  const currentIndex = CHECKOUT_STEPS.indexOf(currentStep);
  useAnnouncement(
    `${currentStep}, step ${currentIndex + 1} of ${CHECKOUT_STEPS.length}`,
  );
  return (
    <View
      role="tablist"
      aria-label="Checkout steps"
      style={[widthStyles.readable, styles.steps]}>
      {CHECKOUT_STEPS.map((step, index) => {
        const isCurrent = index === currentIndex;
        const isInvalid =
          !isCurrent && findInvalidField(step, errors) !== undefined;
        const barColor = index <= currentIndex ? 'accent' : 'border';
        const textColor = isCurrent ? 'primaryText' : 'textSecondary';
        return (
          <Touchable
            key={step}
            role="tab"
            aria-selected={isCurrent}
            aria-label={isInvalid ? `${step}, needs attention` : step}
            onPress={() => isCurrent || onSelect(step)}
            style={styles.step}>
            <View
              style={[
                styles.bar,
                {backgroundColor: colors[isInvalid ? 'discount' : barColor]},
              ]}
            />
            <AppText
              variant="caption"
              color={isInvalid ? 'dangerText' : textColor}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              style={isCurrent && styles.currentLabel}>
              {step}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: PAGE_MARGIN,
    marginTop: -4,
  },
  step: {flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: 6},
  bar: {height: 4, borderRadius: 2},
  currentLabel: {fontWeight: '700'},
});
