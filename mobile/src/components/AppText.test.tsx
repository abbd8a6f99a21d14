import {expect, it} from '@jest/globals';
import {NavigationContext} from '@react-navigation/native';
import {render, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {LiveText} from './AppText';

it('sets the live region prop that the native Text reads', () => {
  render(<LiveText>3 products</LiveText>);
  expect(screen.getByText('3 products').props.accessibilityLiveRegion).toBe(
    'polite',
  );
});

it('announces text only on a focused screen', () => {
  for (const isFocused of [true, false]) {
    render(
      <NavigationContext value={{isFocused: () => isFocused}}>
        <LiveText>{isFocused ? 'Focused' : 'Covered'}</LiveText>
      </NavigationContext>,
    );
  }
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Focused',
  );
});
