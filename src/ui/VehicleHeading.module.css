.plate {
  display: inline-block;
  max-width: 100%;
  padding: 1px 7px;
  border: 1.5px solid currentColor;
  border-radius: 5px;
  font-size: var(--note);
  font-weight: 700;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

/* Spacing would break the joins of a cursive script. */
.plate:dir(rtl) {
  letter-spacing: 0;
}

.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 14px;
}

.drawing {
  pointer-events: none;
  flex: none;
}

.words {
  display: grid;
  flex: 1 1 8em;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  min-width: 0;
}

.name {
  font-size: var(--body);
  font-weight: 600;
  line-height: 1.25;
}

.marks {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 8px;
}

.card {
  flex-direction: row-reverse;
  justify-content: start;
}

.card .drawing {
  width: 104px;
}

.card .name {
  font-size: 1.1875rem;
}

.row .drawing {
  width: 68px;
}

.hero {
  flex-direction: column;
  flex-wrap: nowrap;
  text-align: center;
}

.hero .drawing {
  width: 208px;
  margin-bottom: 4px;
}

.hero .words {
  flex: none;
  width: 100%;
}

.hero .name {
  font-size: 1.5rem;
  font-weight: 700;
}

.hero .marks {
  justify-content: center;
}
