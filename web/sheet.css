.sheet {
  --open-duration: 260ms;
  --close-duration: 160ms;
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: flex-end;
  padding-top: calc(env(safe-area-inset-top) + 24px);
  /* Unlike `hidden`, this does not scroll to a focused field while the panel slides in. */
  overflow: clip;
}

.sheet-scrim {
  position: absolute;
  inset: 0;
  animation: sheet-fade-in var(--open-duration);
}

.sheet-panel {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: 560px;
  min-height: 0;
  padding-bottom: env(safe-area-inset-bottom);
  border-radius: 20px 20px 0 0;
  animation: sheet-slide-in var(--open-duration) cubic-bezier(0.33, 1, 0.68, 1);
}

.sheet-panel[data-full-height='true'] {
  flex-grow: 1;
}

.sheet-panel[data-dragging='false'] {
  transition: translate var(--close-duration);
}

.sheet[data-closing='true'] > .sheet-scrim {
  animation: sheet-fade-out var(--close-duration) forwards;
}

.sheet[data-closing='true'] > .sheet-panel {
  animation: sheet-slide-out var(--close-duration) ease-in forwards;
}

.sheet-header {
  touch-action: none;
  user-select: none;
}

.sheet-handle {
  position: absolute;
  inset: 8px 0 auto;
  width: 44px;
  height: 4px;
  margin: auto;
  border-radius: 2px;
}

/* react-native-web's Modal has a z-index of 9999. */
.sheet-overlay {
  position: fixed;
  inset: 0;
  z-index: 10000;
  pointer-events: none;
}

/* `isWide` and not `isShort` in theme/useLayoutSize.ts. */
@media (min-width: 768px) and (min-height: 700px) {
  .sheet {
    justify-content: center;
    padding-bottom: calc(env(safe-area-inset-bottom) + 24px);
  }

  .sheet-panel {
    padding-bottom: 0;
    border-radius: 20px;
  }
}

@media (prefers-reduced-motion) {
  .sheet {
    --open-duration: 0s;
    --close-duration: 0s;
  }
}

@keyframes sheet-fade-in {
  from {
    opacity: 0;
  }
}

@keyframes sheet-fade-out {
  to {
    opacity: 0;
  }
}

@keyframes sheet-slide-in {
  from {
    transform: translateY(100vh);
  }
}

@keyframes sheet-slide-out {
  to {
    transform: translateY(100vh);
  }
}
