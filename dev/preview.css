@font-face {
  font-family: Inter-Regular;
  src: url(/Inter-Regular.ttf);
}
@font-face {
  font-family: Inter-Medium;
  src: url(/Inter-Medium.ttf);
}
@font-face {
  font-family: Inter-SemiBold;
  src: url(/Inter-SemiBold.ttf);
}
@font-face {
  font-family: Inter-Bold;
  src: url(/Inter-Bold.ttf);
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url(/MaterialDesignIcons.ttf);
}

html,
body {
  color-scheme: light dark;
  height: 100%;
  margin: 0;
  overflow: hidden;
}
body {
  background: light-dark(#dde3da, #29302c);
  font:
    14px/20px Inter-Regular,
    sans-serif;
}

.visually-hidden {
  clip-path: inset(50%);
  position: absolute;
}

#phone {
  display: flex;
  height: 100%;
  overflow: clip;
}
#phone > p {
  margin: auto;
  padding: 32px;
  text-align: center;
}
#phone :is(input, textarea, [tabindex='-1']) {
  outline: none;
}
#phone * {
  scrollbar-width: none;
}

/* The system text size. The app exempts icons and limits the text of its bars. */
#phone [dir='auto']:not([aria-hidden], [aria-hidden] > *, [role='tab'] *) {
  zoom: var(--font-scale);
}
#phone [data-testid='screen-header'] [dir='auto']:not([aria-hidden]) {
  zoom: min(var(--font-scale), 1.2);
}

.camera-image {
  background: radial-gradient(circle at 50% 170px, #414844, #202523 70%);
  flex: 1;
}
.camera-image::before {
  background:
    repeating-linear-gradient(
      90deg,
      #222 0 3px,
      #0000 3px 7px,
      #222 7px 9px,
      #0000 9px 17px
    ),
    repeating-linear-gradient(90deg, #222 0 4px, #eee 4px 13px);
  border: 14px solid #eee;
  border-radius: 6px;
  content: '';
  display: block;
  height: 72px;
  margin: 115px auto 0;
  width: 173px;
}

#control-panel {
  display: none;
}

@media (min-width: 760px) {
  body {
    align-items: center;
    display: flex;
    gap: 48px;
    justify-content: center;
  }
  #phone {
    border: 10px solid #111513;
    border-radius: 36px;
    box-shadow: 0 24px 64px #0004;
    height: min(844px, 100% - 44px);
    width: 390px;
  }
  #control-panel {
    display: grid;
    gap: 10px;
    max-height: 100%;
    overflow: auto;
    width: 260px;
  }
  #control-panel :is(h1, h2, p, pre) {
    margin: 0;
    white-space: pre-wrap;
  }
  #control-panel h1 {
    font: 20px Inter-Bold;
  }
  #control-panel h2 {
    font: 14px Inter-SemiBold;
    margin-top: 10px;
  }
  #control-panel :is(form, label, .buttons) {
    align-items: center;
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }
  #control-panel label {
    justify-content: space-between;
  }
  #control-panel :is(button, input, select) {
    background: light-dark(#fff, #181e1b);
    border: 0;
    border-radius: 8px;
    color: inherit;
    font: inherit;
    padding: 6px 10px;
  }
  #control-panel input {
    flex: 1;
    width: 0;
  }
}

/* As on a phone, a covered screen keeps its layout. Under display: none,
   FlashList measures its rows as 0 high, mounts them all and loses its offset. */
#phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
