@import './fonts.css';

:root {
  --inset-top: 47px;
  --inset-bottom: 28px;
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#app {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring inside a text field. */
input,
textarea {
  outline: none;
}

/* env() cannot be set by a page, so pad the element that SafeAreaProvider measures. */
body > [style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/* native-stack hides covered screens with display: none. FlashList cells then measure zero, and its layout never ends. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
}

/* Covered screens and inactive tabs take no focus, as on a phone. */
#app [aria-hidden='true'][style*='display: none'],
#app [style*='z-index: -1'] > [aria-hidden='true'] {
  &,
  * {
    visibility: hidden !important;
  }
}

.platform-view {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  border: 0;
}
