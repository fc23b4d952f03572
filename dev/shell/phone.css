/*
 * `body` is the phone's screen. Its transform confines the fixed-position
 * modals that react-native-web appends to it.
 */
html {
  --inset-top: 0px;
  --inset-bottom: 0px;
  --screen-offset: 0px;
  height: 100%;
  overflow: hidden;
  background: #fff;
}

body {
  position: absolute;
  inset: 0;
  margin: 0;
  overflow: clip;
  transform: translateZ(0);
  background: #f8fafc;
  font-family: 'Segoe UI', sans-serif;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
  user-select: none;
}

body * {
  scrollbar-width: none;
}

body :is(input, textarea) {
  outline: none;
}

#app {
  display: flex;
  height: 100%;
}

.startup-message {
  margin: auto;
  padding: 32px;
  color: #5c6b7f;
  text-align: center;
}

/* react-native-safe-area-context reads the insets from this element. */
body > div[style*='safe-area-inset'] {
  padding: calc(var(--inset-top) + var(--screen-offset)) 0
    calc(var(--inset-bottom) + var(--screen-offset)) !important;
}

html[data-system-bars='shown'] {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

html[data-font-scale='2'] body {
  text-size-adjust: 200%;
}

/* Icons ignore the font scale on phones too. */
html[data-font-scale='2'] :is([style*='Ionicons'], #system-bars) {
  text-size-adjust: 100%;
}

/* Blending suits light and dark screens but not gray, so modals cover the bars. */
#system-bars {
  position: absolute;
  inset: 0;
  z-index: 1000;
  color: #fff;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--inset-top);
  padding: 0 28px;
  overflow: hidden;
}

.status-bar::before {
  content: '9:41';
  flex: 1;
  font-size: 15px;
  font-weight: 600;
}

.home-bar {
  position: absolute;
  bottom: calc(var(--inset-bottom) - 26px);
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

@media (min-width: 500px) {
  html {
    --inset-top: 47px;
    --inset-bottom: 34px;
    --screen-offset: max(20px, 50vh - 422px);
    --screen-left: max(20px, 50vw - 450px);
    background: #dbe2ec;
  }

  body {
    inset: var(--screen-offset) auto var(--screen-offset) var(--screen-left);
    width: 390px;
    border-radius: 44px;
    box-shadow:
      0 0 0 9px #11141d,
      0 0 0 11px #475569,
      0 24px 60px rgb(15 23 42 / 35%);
  }
}

/* A phone grows a multiline input with its text. */
textarea {
  field-sizing: content;
}
