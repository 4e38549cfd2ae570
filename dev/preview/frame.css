html {
  --preview-font: Inter_400Regular, system-ui, sans-serif;
  --preview-bold-font: Inter_600SemiBold, system-ui, sans-serif;
  --preview-display-font: Fraunces_600SemiBold, serif;
  --preview-navy: #1b2f4b;
  --preview-amber: #f0b254;
  overflow: hidden;
}

/* Otherwise a drag to the right navigates back in Chromium. */
html,
body {
  overscroll-behavior: none;
}

/* The body is the phone's screen. Paint containment keeps fixed-position modals inside it. */
@media (min-width: 820px) {
  html {
    align-items: center;
    background: #dcd8cd !important;
    display: flex;
    gap: 56px;
    justify-content: center;
  }

  html > body {
    border-radius: 44px;
    box-shadow:
      0 0 0 10px #10161f,
      0 24px 60px 10px #10161f4d;
    contain: paint;
    flex: none;
    height: min(844px, 100vh - 48px);
    outline: 2px solid #10161f;
    outline-offset: -1px;
    width: 390px;
  }
}
