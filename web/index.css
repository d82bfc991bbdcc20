@font-face {
  font-family: Barlow-Regular;
  src: url('../assets/fonts/Barlow-Regular.ttf');
}
@font-face {
  font-family: Barlow-Medium;
  src: url('../assets/fonts/Barlow-Medium.ttf');
}
@font-face {
  font-family: Barlow-SemiBold;
  src: url('../assets/fonts/Barlow-SemiBold.ttf');
}
@font-face {
  font-family: BarlowCondensed-SemiBold;
  src: url('../assets/fonts/BarlowCondensed-SemiBold.ttf');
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

body {
  margin: 0;
  overflow: hidden;
  background: #000;
}

#root {
  display: flex;
}

:focus-visible {
  outline: 2px solid #5f9ea0;
  outline-offset: 2px;
}

/* The frame around an input shows its focus. */
input:focus-visible {
  outline: none;
}

* {
  scrollbar-color: #566163 transparent;
  scrollbar-width: thin;
}
