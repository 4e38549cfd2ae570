.preview-toast {
  background: #2a3648;
  border-radius: 22px;
  box-shadow: 0 4px 16px #0000004d;
  color: #fff;
  font: 14px/20px var(--preview-font);
  inset: auto 24px calc(var(--preview-inset-bottom) + 104px);
  margin: auto;
  padding: 12px 20px;
  pointer-events: none;
  position: fixed;
  text-align: center;
  width: fit-content;
  z-index: 10001;
}

.preview-notification {
  backdrop-filter: blur(20px);
  background: #f5f5f7f0;
  border: 0;
  border-radius: 22px;
  box-shadow: 0 8px 28px #00000040;
  color: #17202c;
  cursor: pointer;
  display: grid;
  font: 14px/19px var(--preview-font);
  gap: 10px;
  grid-template-columns: auto 1fr auto;
  left: 8px;
  padding: 13px 14px;
  position: fixed;
  text-align: left;
  top: var(--preview-inset-top);
  width: calc(100% - 16px);
  z-index: 10001;
}

.preview-notification strong {
  display: block;
  font: 14px/19px var(--preview-bold-font);
}

.preview-notification small {
  color: #5c6470;
}

.preview-app-icon {
  align-self: center;
  background: var(--preview-navy);
  border-radius: 9px;
  display: grid;
  height: 38px;
  place-items: center;
  width: 38px;
}

.preview-camera {
  background: #0b0e13;
  color: #fff;
  display: flex;
  flex-direction: column;
  font: 15px/20px var(--preview-font);
  gap: 12px;
  inset: 0;
  padding: calc(var(--preview-inset-top) + 12px) 16px var(--preview-inset-bottom);
  position: fixed;
  text-align: center;
  z-index: 10000;
}

.preview-camera h2 {
  font: 24px/30px var(--preview-display-font);
  margin: 0;
}

.preview-camera p {
  color: #a3adbb;
  margin: -6px 0 6px;
}

.preview-camera :is(button, label) {
  background: none;
  border: 0;
  color: inherit;
  cursor: pointer;
  font: 15px/48px var(--preview-bold-font);
  padding: 0;
}

.preview-camera .preview-sample {
  background: #19222f;
  border-radius: 16px;
  display: grid;
  flex: 1;
  grid-template-rows: minmax(0, 1fr) auto;
  min-height: 0;
  overflow: hidden;
}

.preview-sample img {
  height: 100%;
  object-fit: cover;
  object-position: bottom;
  width: 100%;
}

.preview-camera .preview-file {
  background: var(--preview-amber);
  border-radius: 24px;
  color: var(--preview-navy);
  position: relative;
}

.preview-file input {
  cursor: pointer;
  inset: 0;
  opacity: 0;
  position: absolute;
  width: 100%;
}

@media (prefers-reduced-motion: no-preference) {
  .preview-toast,
  .preview-notification {
    animation: preview-appear 180ms ease-out;
  }
}

@keyframes preview-appear {
  from {
    opacity: 0;
    scale: 0.96;
  }
}
