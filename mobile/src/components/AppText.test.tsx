import {expect, it} from '@jest/globals';
import {render, screen} from '@testing-library/react-native';
import {LiveText} from './AppText';

it('sets the live region prop that the native Text reads', () => {
  render(<LiveText>3 products</LiveText>);
  expect(screen.getByText('3 products').props.accessibilityLiveRegion).toBe(
    'polite',
  );
});
