@import '@fontsource-variable/inter';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* react-native-web marks each Text with dir; an icon's inline font family still wins. */
body,
body [dir],
body :is(button, input, select, textarea) {
  font-family: 'Inter Variable', sans-serif;
}

.glyph::before {
  content: attr(data-glyph);
  display: block;
  font: 1em/1 MaterialDesignIcons;
}
