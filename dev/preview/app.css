@font-face {
  font-family: DMSans-Regular;
  src: url('../../assets/fonts/DMSans-Regular.ttf');
}

@font-face {
  font-family: DMSans-Medium;
  src: url('../../assets/fonts/DMSans-Medium.ttf');
}

@font-face {
  font-family: DMSans-Bold;
  src: url('../../assets/fonts/DMSans-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* The safe area of an iPhone with a home button, then of one without. */
:root {
  --inset-top: 20px;
  --inset-bottom: 0px;
}

@media (min-height: 740px) {
  :root {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }
}

/*
 * A page cannot set env(safe-area-inset-*). This overrides the padding of the
 * element from which react-native-safe-area-context reads those values.
 */
body > [style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #131313;
  -webkit-font-smoothing: antialiased;
}

/* As on a phone, only fields and `selectable` text can be selected. */
body {
  user-select: none;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

.date-time-field {
  position: relative;
  display: flex;
  align-items: center;
  gap: 8px;
  box-sizing: border-box;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid #3a3a3a;
  border-radius: 12px;
  background: #2a2a2a;
}

.date-time-field:focus-within {
  border-color: #709775;
}

.date-time-field input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  padding: 0;
  border: 0;
  opacity: 0;
  cursor: pointer;
}

.launch-message {
  margin: auto;
  padding: 20px;
  color: #ccc;
  font: 15px/22px DMSans-Regular, sans-serif;
  text-align: center;
}

/*
 * A phone keeps the layout of a covered screen or an inactive tab, and does not
 * draw it. React Navigation's browser build discards the first and paints the second.
 */
[aria-hidden='true'][style*='display: none'],
[style*='z-index: -1'] > [aria-hidden='true'] {
  display: flex !important;
  content-visibility: hidden;
}

/* A tab is laid out as it mounts, and a switch does not restyle its contents. */
[style*='z-index: -1'] > [aria-hidden='true'],
[style*='z-index: 0'] > * {
  animation: lay-out-tab 1s;
  pointer-events: auto !important;
}

@keyframes lay-out-tab {
  from,
  to {
    content-visibility: visible;
  }
}
