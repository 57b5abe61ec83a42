/* `html` outweighs the scoped styles that Ionic adds to the page later. */
html ion-alert.ios,
html ion-alert.md {
  --background: var(--overlay);
  --backdrop-opacity: 0.45;
  --width: calc(100vw - 32px);
  --max-width: 20rem;
}

html ion-alert.md .alert-wrapper {
  border-radius: 24px;
}

html ion-alert:is(.ios, .md) .alert-wrapper {
  overflow-y: auto;
}

html ion-alert:is(.ios, .md) .alert-message {
  flex: none;
  max-height: none;
  color: var(--text);
  font-size: var(--small);
}

html ion-alert:is(.ios, .md) .alert-button-group {
  flex: none;
}

html ion-alert:is(.ios, .md) .alert-button {
  height: auto;
  min-height: 48px;
  font-size: var(--body);
  text-transform: none;
}

html ion-alert:is(.ios, .md) .alert-button-role-destructive {
  color: var(--problem);
  font-weight: 600;
}

/* The second tap of a double tap must not answer a question that has not been read. */
ion-alert .alert-button,
ion-alert ion-backdrop {
  animation: ignore-taps 300ms;
}

@keyframes ignore-taps {
  from,
  to {
    pointer-events: none;
  }
}
