html {
  --preview-inset-top: 47px;
  --preview-inset-bottom: 34px;
  --preview-status-margin: 30px;
}

/* A small phone has a home button and a low status bar. */
@media (max-width: 359px) {
  html {
    --preview-inset-top: 20px;
    --preview-inset-bottom: 0px;
    --preview-status-margin: 12px;
  }

  .preview-home-indicator {
    display: none;
  }
}

/* A page cannot set env(safe-area-inset-*), so this pads the element that measures those values. */
body > [style*="safe-area-inset-top"] {
  padding: var(--preview-inset-top) 0 var(--preview-inset-bottom) !important;
}

.preview-system-bars > * {
  font: 15px var(--preview-bold-font);
  pointer-events: none;
  position: fixed;
  z-index: 10002;
}

.preview-system-bars > div {
  backdrop-filter: grayscale(1) invert(1) contrast(20) contrast(0.85);
}

.preview-clock,
.preview-indicators {
  height: 14px;
  top: calc(var(--preview-inset-top) * 0.55 - 7px);
  width: 53px;
}

.preview-clock {
  left: var(--preview-status-margin);
}

.preview-indicators {
  right: var(--preview-status-margin);
}

.preview-home-indicator {
  border-radius: 3px;
  height: 5px;
  inset: auto 0 8px;
  margin: auto;
  width: 134px;
}
