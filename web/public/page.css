/* The app's dark theme (LOOK.md), for the pages that do not load the app. */
@font-face {
  font-family: Barlow;
  font-display: swap;
  src: url('/fonts/Barlow-Regular.woff2');
}
@font-face {
  font-family: Barlow;
  font-weight: 600;
  font-display: swap;
  src: url('/fonts/Barlow-SemiBold.woff2');
}

body {
  margin: 0;
  background: #000;
  color: #a2abad;
  color-scheme: dark;
  font:
    17px/1.45 Barlow,
    system-ui,
    sans-serif;
}

main {
  max-width: 560px;
  margin: 0 auto;
  padding: 32px 16px;
}

h1,
h2 {
  color: #fff;
  font-size: 22px;
  font-weight: 600;
  line-height: 1.2;
}

h1 {
  font-size: 30px;
}

a {
  color: #7fd6d6;
}

:focus-visible {
  outline: 2px solid #5f9ea0;
  outline-offset: 2px;
}

/* A centred message, with its buttons within reach of the thumb. */
.prompt {
  display: grid;
  grid-template-rows: 1fr;
  gap: 8px;
  box-sizing: border-box;
  max-width: 440px;
  min-height: 100dvh;
  padding-bottom: 24px;
  text-align: center;
}

.prompt header {
  align-self: center;
}

.prompt button {
  min-height: 52px;
  border: 2px solid #5f9ea0;
  border-radius: 8px;
  background: none;
  color: #fff;
  font: inherit;
  font-size: 18px;
  font-weight: 600;
  cursor: pointer;
}

.prompt button.primary {
  border-color: #7fd6d6;
  background: #7fd6d6;
  color: #03201f;
}

.prompt button:active {
  opacity: 0.6;
}

.prompt button:disabled {
  opacity: 0.4;
}
