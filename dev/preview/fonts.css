@font-face {
  font-family: Metropolis-Medium;
  src: url('../../apps/mobile/src/assets/fonts/Metropolis-Medium.otf');
}
@font-face {
  font-family: Metropolis-SemiBold;
  src: url('../../apps/mobile/src/assets/fonts/Metropolis-SemiBold.otf');
}
@font-face {
  font-family: Metropolis-Bold;
  src: url('../../apps/mobile/src/assets/fonts/Metropolis-Bold.otf');
}
@font-face {
  font-family: Metropolis-ExtraBold;
  src: url('../../apps/mobile/src/assets/fonts/Metropolis-ExtraBold.otf');
}
html {
  text-rendering: geometricPrecision;
  -webkit-font-smoothing: antialiased;
}
