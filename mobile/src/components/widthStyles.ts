import {StyleSheet} from 'react-native';

export const widthStyles = StyleSheet.create({
  /** Centres a single column on a tablet, where full-width rows and fields are hard to read. */
  readable: {width: '100%', maxWidth: 640, alignSelf: 'center'},
  /** Overrides `readable` for content that fills the window, such as carousels. */
  full: {maxWidth: '100%'},
});
