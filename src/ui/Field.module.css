.form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
}

.field {
  padding: 0 var(--inset) 2px;
}

.field:has(input:focus) {
  box-shadow: inset 0 -2px var(--tint);
}

.field:not(.invalid):has(input:focus) > label {
  color: var(--tint);
}

.invalid:has(input:focus) {
  box-shadow: inset 0 -2px var(--problem);
}

/* The input reaches up behind its label, so that the whole row takes a tap. */
.field > label {
  position: relative;
  display: block;
  margin-bottom: -8px;
  padding-top: 10px;
  color: var(--secondary);
  font-size: var(--note);
  font-weight: 500;
}

.field > input {
  display: block;
  width: 100%;
  min-height: var(--target);
  padding: 8px 0;
  border-radius: 0;
  outline: none;
  appearance: none;
  scroll-margin: 48px 0 72px;
}

.field > input[readonly] {
  color: var(--secondary);
}

.field > input::placeholder {
  color: var(--secondary);
  opacity: 1;
}

.field > input::-webkit-date-and-time-value {
  text-align: start;
}

.error,
.hint {
  padding-bottom: 10px;
  font-size: var(--note);
}

.hint {
  margin-top: -4px;
  color: var(--secondary);
}

.error {
  display: flex;
  gap: 6px;
  color: var(--problem);
  font-weight: 500;
}

.error :global(.lucide) {
  height: 1.35em;
}

.check > label {
  display: flex;
  align-items: center;
  padding: 4px var(--inset) 4px 4px;
  font-size: var(--small);
  cursor: pointer;
}

.bare > label {
  margin: -4px 0 -4px -12px;
  padding: 0;
}

.check span {
  padding: 8px 0;
}

.check .error {
  padding-inline: var(--inset);
}

/* The box is drawn inside a control that is as large as a thumb. */
.check input {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: var(--corner);
  appearance: none;
  cursor: inherit;
}

.check input::before,
.check input::after {
  content: '';
  box-sizing: border-box;
  grid-area: 1 / 1;
}

.check input::before {
  width: 24px;
  height: 24px;
  border: 2px solid var(--outline);
  border-radius: 6px;
}

.check input:checked::before {
  border-color: var(--tint);
  background: var(--tint);
}

.check input:checked::after {
  width: 7px;
  height: 13px;
  margin-top: -3px;
  border: solid var(--on-tint);
  border-width: 0 2.5px 2.5px 0;
  rotate: 45deg;
}

.check input:disabled {
  opacity: 0.5;
}

.select {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 12px;
  padding-inline-start: var(--inset);
}

.select label {
  color: var(--secondary);
}

.select select {
  flex: 1 1 7em;
  width: 0;
  min-height: 48px;
  padding-inline-end: 40px;
  background: var(--surface);
  color: var(--tint);
  font-weight: 500;
  text-align: end;
  text-overflow: ellipsis;
  appearance: none;
}

.select :global(.lucide) {
  position: absolute;
  right: 14px;
  bottom: 14px;
  width: 20px;
  height: 20px;
  color: var(--tint);
  pointer-events: none;
}
