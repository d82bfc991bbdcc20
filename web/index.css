/* scripts/writeWebFonts.ts writes these fonts when Vite starts. */
@font-face {
  font-family: Barlow-Regular;
  src: url('../build/fonts/Barlow-Regular.woff2');
}
@font-face {
  font-family: Barlow-Medium;
  src: url('../build/fonts/Barlow-Medium.woff2');
}
@font-face {
  font-family: Barlow-SemiBold;
  src: url('../build/fonts/Barlow-SemiBold.woff2');
}
@font-face {
  font-family: BarlowCondensed-SemiBold;
  src: url('../build/fonts/BarlowCondensed-SemiBold.woff2');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('../build/fonts/MaterialDesignIcons.woff2');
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

/* Visible until the app renders. */
.splash {
  margin: auto;
}

:focus-visible {
  outline: 2px solid #5f9ea0;
  outline-offset: 2px;
}

/* A list row clips what is outside it, and text adjoins a slider. */
[aria-expanded]:focus-visible,
[role='slider']:focus-visible {
  border-radius: 8px;
  outline-offset: -2px;
}

/* The frame around an input shows its focus. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}

[data-testid='drag-handle'] {
  cursor: grab;
}

* {
  scrollbar-color: #566163 transparent;
  scrollbar-width: thin;
}
