@font-face {
  font-family: Manrope-Bold;
  src: url('../assets/fonts/Manrope-Bold.ttf');
}
@font-face {
  font-family: Manrope-Medium;
  src: url('../assets/fonts/Manrope-Medium.ttf');
}
@font-face {
  font-family: Manrope-SemiBold;
  src: url('../assets/fonts/Manrope-SemiBold.ttf');
}
@font-face {
  font-family: Newsreader-Bold;
  src: url('../assets/fonts/Newsreader-Bold.ttf');
}
@font-face {
  font-family: Newsreader-Regular;
  src: url('../assets/fonts/Newsreader-Regular.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
