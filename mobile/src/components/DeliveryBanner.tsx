import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {selectDeliveryProblem} from '../features/alerts/deliveryProblems';
import {useAppDispatch, useAppSelector} from '../hooks/useAppStore';
import {Banner} from './Banner';

/** Appears while no push can reach this device, with a button that removes the cause. */
export function DeliveryBanner({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const dispatch = useAppDispatch();
  const problem = useAppSelector(selectDeliveryProblem);
  return (
    problem && (
      <Banner
        icon="bell-off-outline"
        message={problem.message}
        action={{
          label: problem.actionLabel,
          onPress: () => dispatch(problem.resolveProblem),
        }}
        style={style}
      />
    )
  );
}
