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

/* The blend makes the bars dark on a light screen and light on a dark one. */
.preview-status-bar,
.preview-home-indicator {
  color: #e0e0e0;
  mix-blend-mode: difference;
  pointer-events: none;
  position: fixed;
  z-index: 10002;
}

.preview-status-bar {
  align-items: center;
  display: flex;
  font: 15px var(--preview-bold-font);
  height: var(--preview-inset-top);
  inset: 2px var(--preview-status-margin) auto;
  justify-content: space-between;
}

.preview-status-bar::before {
  content: "9:41";
}

.preview-home-indicator {
  background: currentColor;
  border-radius: 3px;
  height: 5px;
  inset: auto 0 8px;
  margin: auto;
  width: 134px;
}
