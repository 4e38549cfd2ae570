.preview-panel {
  color: #17202c;
  font: 14px/20px var(--preview-font);
}

.preview-panel > div {
  background: #faf6ef;
  border-radius: 20px;
  box-shadow: 0 8px 32px #10161f33;
  box-sizing: border-box;
  display: grid;
  gap: 8px;
  max-height: calc(100vh - 28px);
  overflow: auto;
  padding: 20px;
  width: min(320px, 100vw - 28px);
}

.preview-panel h2 {
  font: 22px/28px var(--preview-display-font);
  margin: 0 0 6px;
}

.preview-panel h3 {
  color: #5c6470;
  font: 13px/18px var(--preview-bold-font);
  margin: 12px 0 0;
}

.preview-panel p {
  color: #b3261e;
  margin: 0;
  overflow-wrap: anywhere;
}

.preview-panel label {
  align-items: center;
  display: grid;
  grid-template-columns: 96px minmax(0, 1fr);
}

.preview-panel select {
  background: #fff;
  border: 1px solid #d9d0bf;
  border-radius: 10px;
  color: inherit;
  font: inherit;
  height: 38px;
  padding: 0 8px;
  text-overflow: ellipsis;
}

.preview-panel > button {
  display: none;
}

/* A drawer, whose handle is narrower than the app's 16-point margin and so covers no control. */
@media (max-width: 819px) {
  .preview-panel {
    align-items: center;
    display: flex;
    position: fixed;
    right: 0;
    top: 50%;
    transform: translateY(-50%);
    z-index: 10002;
  }

  .preview-panel > button {
    background: var(--preview-amber);
    border: 0;
    border-radius: 8px 0 0 8px;
    cursor: pointer;
    display: block;
    height: 56px;
    padding: 0;
    width: 10px;
  }

  .preview-panel[data-open="true"] > button {
    width: 24px;
  }

  .preview-panel > div {
    border-radius: 20px 0 0 20px;
  }

  .preview-panel[data-open="false"] > div {
    display: none;
  }
}
