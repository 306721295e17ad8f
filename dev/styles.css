@import '../global.css';

@font-face {
  font-family: Figtree-Regular;
  src: url('../src/assets/fonts/Figtree-Regular.ttf');
}

@font-face {
  font-family: Figtree-Medium;
  src: url('../src/assets/fonts/Figtree-Medium.ttf');
}

@font-face {
  font-family: Figtree-SemiBold;
  src: url('../src/assets/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: Figtree-Bold;
  src: url('../src/assets/fonts/Figtree-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
}

html.dark {
  color-scheme: dark;
}

body {
  overflow: hidden;
  background: var(--color-background);
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

/* On a phone, scroll indicators take no width and text inputs have no focus outline. */
* {
  scrollbar-width: none;
}

input,
textarea {
  min-width: 0;
  outline: none;
}

/* An iframe has no env(safe-area-inset-*), so pad the element that measures them. */
html[data-framed] body > [style*='safe-area-inset-top'] {
  padding: 50px 0 26px !important;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* In Yoga a Text shrinks only if its style says so, and then even below its longest word. */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}
