@import './fonts.css';

:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

/* A small phone has neither a notch nor a home indicator. */
@media (max-height: 667px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

/* A page cannot set env(safe-area-inset-*), so the elements that use it get the values here. */
[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
  transition: none !important;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

body {
  isolation: isolate;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws no focus ring around inputs. */
input,
textarea {
  outline: none;
}

/* As in Yoga, text in a row can be narrower than its longest word. Icons keep their width. */
[dir='auto']:not([aria-hidden]) {
  min-width: 0;
}

/* A multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* Scroll indicators take no width. */
* {
  scrollbar-width: none;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  /* Keeps both legible over any theme or photo. */
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 calc(var(--inset-top) * 0.64);
  color: white;
  font: min(16px, var(--inset-top) * 0.6) PretendardStd-Bold;
}

.status-icons {
  font-family: MaterialDesignIcons;
  letter-spacing: 3px;
}

.home-indicator {
  inset: auto 33% calc(var(--inset-bottom) - 26px);
  height: 5px;
  border-radius: 3px;
  background: white;
}
