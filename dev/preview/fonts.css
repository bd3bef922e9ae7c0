@font-face {
  font-family: PretendardStd-Medium;
  src: url('../../src/assets/fonts/PretendardStd-Medium.otf');
}

@font-face {
  font-family: PretendardStd-SemiBold;
  src: url('../../src/assets/fonts/PretendardStd-SemiBold.otf');
}

@font-face {
  font-family: PretendardStd-Bold;
  src: url('../../src/assets/fonts/PretendardStd-Bold.otf');
}

@font-face {
  font-family: PretendardStd-ExtraBold;
  src: url('../../src/assets/fonts/PretendardStd-ExtraBold.otf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
