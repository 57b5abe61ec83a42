.sheet {
  --border-radius: 16px;
  --max-width: var(--measure);
}

/* A black sheet would be lost on the black page behind it. */
@media (prefers-color-scheme: dark) {
  .sheet {
    --ion-background-color: #0e0e10;
  }

  .sheet::part(content) {
    box-shadow: 0 0 0 1px var(--separator);
  }
}

.bar {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 12px 4px 2px var(--inset);
  font-size: min(1.0625rem, 22px);
}

.bar::before {
  content: '';
  position: absolute;
  top: 6px;
  left: calc(50% - 18px);
  width: 36px;
  height: 5px;
  border-radius: 3px;
  background: var(--separator);
}

.bar > button {
  flex: none;
}

.title {
  font-size: min(1.375rem, 26px);
  font-weight: 700;
}

.body {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
  padding: 4px var(--inset) 24px;
}

.footer {
  display: grid;
  flex: none;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  max-height: 50%;
  padding: 10px var(--inset) calc(12px + var(--ion-safe-area-bottom, 0px));
  overflow-y: auto;
  border-top: var(--hairline);
  font-size: min(1.0625rem, 24px);
  --small: min(0.9375rem, 22px);
}

/* The second half of a double tap on the switch lands here, and must not close the sheet. */
.sheet::part(backdrop) {
  pointer-events: none !important;
}

@media (max-height: 480px) and (min-width: 560px) {
  .footer {
    grid-template-columns: minmax(0, 2fr) minmax(0, 1fr);
    align-items: center;
    padding-block: 4px calc(4px + var(--ion-safe-area-bottom, 0px));
  }

  .footer > :last-child {
    grid-area: 1 / 2;
  }
}
