/*
 * react-native-web's font stack asks for Roboto, and otherwise ends in Arial on Linux. Where Inter
 * is installed it takes that position, since its widths are closer to the phones' system fonts.
 */
@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: local("Inter Regular"), local("Roboto");
}
@font-face {
  font-family: Roboto;
  font-weight: 500;
  src: local("Inter Medium"), local("Roboto Medium");
}
@font-face {
  font-family: Roboto;
  font-weight: 600;
  src: local("Inter-SemiBold"), local("Roboto Bold");
}
@font-face {
  font-family: Roboto;
  font-weight: 700;
  src: local("Inter Bold"), local("Roboto Bold");
}

/* react-native-web ignores `thumbColor` while a switch is on, and draws the thumb teal. */
div:has(+ input[role="switch"]) {
  background-color: white !important;
}
