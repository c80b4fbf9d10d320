@font-face {
  font-family: 'IBMPlexSansArabic-Regular';
  src: url('../src/assets/fonts/IBMPlexSansArabic-Regular.ttf');
}

@font-face {
  font-family: 'IBMPlexSansArabic-SemiBold';
  src: url('../src/assets/fonts/IBMPlexSansArabic-SemiBold.ttf');
}

@font-face {
  font-family: 'IBMPlexSansArabic-Bold';
  src: url('../src/assets/fonts/IBMPlexSansArabic-Bold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}
