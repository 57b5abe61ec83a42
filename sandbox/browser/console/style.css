:root {
  color-scheme: light dark;
  --ground: light-dark(#f2f2f7, #000);
  --surface: light-dark(#fff, #1c1c1e);
  --separator: light-dark(#d1d1d6, #38383a);
  --outline: light-dark(#8a8a92, #77777e);
  --text: light-dark(#111114, #f5f5f7);
  --secondary: light-dark(#5c5c64, #a6a6ad);
  --tint: light-dark(#0058d0, #64a8ff);
  --on-tint: light-dark(#fff, #00142e);
  --waiting: light-dark(#7a4a00, #ffc861);
  --waiting-ground: light-dark(#fff1d6, #33260c);
  --problem: light-dark(#b3121b, #ff8a85);
  --problem-ground: light-dark(#fde8e9, #3a1514);
  accent-color: var(--tint);
}
* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
body {
  max-width: 66rem;
  margin: auto;
  padding: 2rem 1rem;
  background: var(--ground);
  color: var(--text);
  font:
    1rem/1.4 system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.5rem 1rem;
  padding: 0 1rem;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(24rem, 100%), 1fr));
  gap: 0 1.5rem;
}
h1 {
  font-size: 2.125rem;
  line-height: 1.2;
}
h2 {
  margin: 1.75rem 1rem 0.5rem;
  font-size: 1.0625rem;
}
h3 {
  font-size: 1rem;
}
a {
  padding: 0.7rem 0;
  color: var(--tint);
  font-weight: 600;
}
pre {
  margin-top: 0.5rem;
  font: inherit;
  font-size: 0.875rem;
  white-space: pre-wrap;
}
summary {
  list-style: none;
  cursor: pointer;
}

.group {
  border-radius: 12px;
  background: var(--surface);
}
.group > :not(.list),
.list > * {
  margin-left: 1rem;
  padding: 0.75rem 1rem 0.75rem 0;
}
.group > * + *,
.list > * + * {
  border-top: 1px solid var(--separator);
}
.row,
.setting,
.mail {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.5rem;
}
.row:has(button) {
  flex-wrap: wrap;
  align-items: end;
  justify-content: start;
  margin-top: 0.6rem;
}
.row label {
  flex: 1 1 5rem;
}
.row label:has(.sentence) {
  flex-basis: 15rem;
}
.row label span,
.note {
  color: var(--secondary);
  font-size: 0.8125rem;
}
.row strong,
.code,
.status {
  flex: none;
}
.mail details {
  flex: 1;
}
.group > .setting {
  min-height: 3.25rem;
  padding-block: 0.25rem;
}
.code,
.time {
  font-size: 1.75rem;
  font-weight: 700;
}
.code {
  letter-spacing: 0.08em;
  user-select: all;
}

.photo {
  display: block;
  width: 8rem;
  height: 6rem;
  margin-top: 0.5rem;
  padding: 0;
}
.photo img {
  width: 100%;
  height: 100%;
  border-radius: 8px;
  object-fit: contain;
  object-position: left;
}
.action {
  padding-top: 0.6rem;
  color: var(--tint);
  font-weight: 600;
}
.edited {
  color: var(--waiting);
  font-weight: 600;
}
.edited .row {
  align-items: center;
}

.status {
  padding: 0.1rem 0.5rem;
  border-radius: 6px;
  background: var(--ground);
  font-size: 0.8125rem;
  font-weight: 600;
  text-transform: capitalize;
}
.pending {
  background: var(--waiting-ground);
  color: var(--waiting);
}
.rejected,
.suspended,
.problem {
  background: var(--problem-ground);
  color: var(--problem);
}
p.problem {
  margin-top: 0.6rem;
  padding: 0.5rem 1rem;
  border-radius: 8px;
}
p.problem:empty {
  display: none;
}

button,
input,
select {
  min-height: 44px;
  padding: 0 0.75rem;
  border: 1px solid var(--separator);
  border-radius: 8px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
input,
select {
  border-color: var(--outline);
}
input {
  width: 100%;
}
.setting input,
.setting select {
  flex: none;
  width: 10.5rem;
}
.setting [type='checkbox'] {
  width: 1.375rem;
}
button {
  min-width: 6.25rem;
  color: var(--tint);
  font-weight: 600;
  cursor: pointer;
}
button:active,
button:disabled {
  opacity: 0.6;
}
.filled {
  border-color: var(--tint);
  background: var(--tint);
  color: var(--on-tint);
}
.destructive {
  color: var(--problem);
}

.key {
  margin-top: 0.6rem;
  font-family: ui-monospace, monospace;
}

.key:empty {
  display: none;
}

.override:not([hidden]) {
  display: flex;
  align-items: center;
  gap: 0.5rem;
}
.override input {
  flex: none;
  width: 1.375rem;
}
