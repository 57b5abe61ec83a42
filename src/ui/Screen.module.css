.scrolled .bar {
  box-shadow: 0 1px var(--separator);
}

/* The bar grows a little with the rider's text size, and leaves the rest to the content. */
.bar {
  display: grid;
  grid-template-columns: minmax(max-content, 1fr) auto minmax(max-content, 1fr);
  align-items: center;
  box-sizing: content-box;
  min-height: var(--target);
  padding: var(--ion-safe-area-top, 0px) max(4px, var(--ion-safe-area-right, 0px)) 0
    max(4px, var(--ion-safe-area-left, 0px));
  background: var(--ground);
  --body: min(1.0625rem, 22px);
  font-size: var(--body);
}

:global(.md) .bar {
  grid-template-columns: minmax(12px, max-content) 1fr max-content;
  min-height: 56px;
}

.start,
.end {
  display: flex;
}

.end {
  justify-content: end;
}

.title {
  padding: 4px 0;
  font-size: inherit;
  font-weight: 600;
  text-align: center;
}

:global(.md) .title {
  font-size: min(1.3125rem, 24px);
  font-weight: 500;
  text-align: start;
}

.echo {
  opacity: 0;
  transition: opacity 150ms;
}

.echo::before {
  content: attr(data-title);
}

.scrolled .echo {
  opacity: 1;
}

.back {
  display: grid;
  place-items: center;
  width: 48px;
  height: var(--target);
  border-radius: 24px;
  color: var(--tint);
  font-size: 24px;
}

:global(.md) .back {
  height: 48px;
  color: var(--text);
  font-size: 19px;
}

.back:active {
  background: var(--pressed);
}

:global(.md) .iosOnly,
:global(.ios) .mdOnly {
  display: none;
}

.body {
  display: flex;
  flex-direction: column;
  gap: 20px;
  max-width: var(--measure);
  min-height: 100%;
  margin: 0 auto;
  padding: 8px max(var(--inset), var(--ion-safe-area-right, 0px))
    calc(24px + var(--ion-safe-area-bottom, 0px)) max(var(--inset), var(--ion-safe-area-left, 0px));
}

:global(ion-tabs) .body {
  padding-bottom: 24px;
}

.large {
  margin: 0 0 -6px;
  font-size: min(2.125rem, 14vw);
  font-weight: 700;
  letter-spacing: -0.02em;
}
