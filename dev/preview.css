@font-face {
  font-family: Inter-Medium;
  src: url('../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../src/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('../src/assets/fonts/Inter-ExtraBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  color-scheme: light dark;
}

body {
  margin: 0;
  background: light-dark(#cbd5e1, #020617);
}

/* A phone-width column. As on a phone, it shows no scrollbars and its text is not selectable. */
#root {
  display: flex;
  height: 100dvh;
  max-width: 430px;
  margin: 0 auto;
  overflow: clip;
  user-select: none;
}

#root * {
  scrollbar-width: none;
}

/* Inputs draw their own focus border. */
#root :is(input, textarea) {
  outline: none;
}

.share-dialog {
  width: min(340px, 76vw);
  padding: 20px;
  border: 0;
  border-radius: 24px;
  font: 13px/18px Inter-Medium;
}

.share-dialog pre {
  max-height: 60vh;
  margin: 0 0 16px;
  overflow: auto;
  font: inherit;
  white-space: pre-wrap;
}

.share-dialog button {
  width: 48%;
  min-height: 48px;
  margin: 0 1%;
  border: 0;
  border-radius: 12px;
  background: #4f46e5;
  color: #fff;
  font: 15px Inter-Bold;
  cursor: pointer;
}
