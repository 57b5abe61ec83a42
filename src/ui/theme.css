@import '@ionic/react/css/core.css';
@import '@ionic/react/css/structure.css';
@import '@ionic/react/css/typography.css';

:root {
  color-scheme: light dark;
  --ground: #f2f2f7;
  --surface: #ffffff;
  --fill: #e9e9ee;
  --separator: #d1d1d6;
  --outline: #85858c;
  --text: #111114;
  --secondary: #5c5c64;
  --tint: #0058d0;
  --on-tint: #ffffff;
  --tint-ground: #e0eafa;
  --covered: #0a6b35;
  --on-covered: #ffffff;
  --waiting: #7a4a00;
  --waiting-ground: #fff1d6;
  --problem: #b3121b;
  --problem-ground: #fde8e9;
  --pressed: rgb(0 0 0 / 8%);
  --overlay: #ffffff;

  --body: 1.0625rem;
  --small: 0.9375rem;
  --note: 0.8125rem;
  --inset: 16px;
  --corner: 12px;
  --button-corner: 12px;
  --target: 44px;
  --measure: 640px;
  --hairline: 1px solid var(--separator);

  --ion-background-color: var(--ground);
  --ion-text-color: var(--text);
  --ion-color-primary: var(--tint);
  --ion-color-danger: var(--problem);
  --ion-border-color: var(--separator);
  --ion-tab-bar-background: var(--surface);
  --ion-tab-bar-color: var(--secondary);
  --ion-tab-bar-color-selected: var(--tint);
  --ion-overlay-background-color: var(--overlay);
}

:root.md {
  --button-corner: 26px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --ground: #000000;
    --surface: #1c1c1e;
    --fill: #2c2c2e;
    --separator: #38383a;
    --outline: #7c7c83;
    --text: #f5f5f7;
    --secondary: #a6a6ad;
    --tint: #64a8ff;
    --on-tint: #00142e;
    --tint-ground: #16293f;
    --covered: #0d7a3d;
    --waiting: #ffc861;
    --waiting-ground: #33260c;
    --problem: #ff8a85;
    --problem-ground: #3a1514;
    --pressed: rgb(255 255 255 / 12%);
    --overlay: #2c2c2e;
    --ion-text-color-rgb: 245, 245, 247;
  }
}

body {
  font-size: var(--body);
  line-height: 1.35;
  overflow-wrap: anywhere;
}

:where(h1, h2, h3, p, ul, ol, dl, dd, figure, fieldset, legend) {
  margin: 0;
  padding: 0;
}

h1,
h2,
h3 {
  margin: 0;
}

:where(button, input, select) {
  margin: 0;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

:where(button:enabled, summary) {
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--tint);
  outline-offset: 2px;
}

[hidden] {
  display: none !important;
}

.lucide {
  flex: none;
  width: 1.25em;
  height: 1.25em;
}

/* Like the platforms' own bars, this one keeps its size when text grows. */
ion-tab-bar.ios,
ion-tab-bar.md {
  --border: var(--hairline);
  height: 56px;
}

ion-tab-button.ios,
ion-tab-button.md {
  --padding-start: 0;
  --padding-end: 0;
  font-size: 12px;
  font-weight: 500;
  letter-spacing: 0;
}

ion-tab-button .lucide {
  box-sizing: content-box;
  width: 24px;
  height: 24px;
  margin-bottom: 2px;
}

ion-tab-button.md .lucide {
  padding: 2px 16px;
  border-radius: 14px;
}

ion-tab-button.md.tab-selected .lucide {
  background: var(--tint-ground);
}

ion-tab-button.tab-selected {
  font-weight: 700;
}

ion-toast {
  --background: var(--text);
  --color: var(--ground);
  --border-radius: var(--corner);
}

ion-toast::part(container),
ion-toast::part(wrapper) {
  pointer-events: none;
}

@media (prefers-reduced-motion: reduce) {
  * {
    transition-duration: 0s !important;
  }
}

/* Ionic lets taps through a fading overlay, where they would ask for one that is about to close. */
ion-modal {
  pointer-events: auto !important;
}
