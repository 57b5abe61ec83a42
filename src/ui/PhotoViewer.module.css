.bar {
  display: flex;
  justify-content: space-between;
  padding: var(--ion-safe-area-top, 0px) max(4px, var(--ion-safe-area-right, 0px)) 0
    max(4px, var(--ion-safe-area-left, 0px));
  border-bottom: var(--hairline);
  --body: min(1.0625rem, 22px);
}

.frame {
  display: flex;
  flex: 1;
  min-height: 0;
  margin-bottom: var(--ion-safe-area-bottom, 0px);
  overflow: auto;
}

.photo {
  flex: none;
  width: 100%;
  max-height: 100%;
  margin: auto;
  object-fit: contain;
}

.zoomed {
  width: 300%;
  max-width: none;
  max-height: none;
}
