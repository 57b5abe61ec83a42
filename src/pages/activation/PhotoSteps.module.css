.steps {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  margin-top: -6px;
}

.stage,
.preview {
  overflow: hidden;
  border-radius: var(--corner);
  background: var(--surface);
}

.frame {
  position: relative;
  aspect-ratio: 4 / 3;
}

.stage .frame {
  width: 100%;
  max-height: 36vh;
}

.frame > *:not(.inset) {
  position: absolute;
  width: 100%;
  height: 100%;
}

/* The whole picture, so that what the rider frames is what is sent. */
.frame > video,
.frame > img {
  background: #000000;
  object-fit: contain;
}

.guide {
  border-bottom: var(--hairline);
}

.inset {
  position: absolute;
  right: 8px;
  bottom: 8px;
  width: 88px;
  height: 66px;
  border-radius: 8px;
  background: var(--surface);
}

.words {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  padding: 12px var(--inset) var(--inset);
}

.words h2 {
  font-size: var(--body);
  font-weight: 600;
}

.words p {
  margin-top: 4px;
  color: var(--secondary);
  font-size: var(--small);
}

.previews {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 8rem), 1fr));
  gap: 12px;
}

.caption {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  min-height: var(--target);
  padding-inline-start: 12px;
  font-size: 0.875rem;
  font-weight: 600;
}

.caption > * {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  outline-offset: -2px;
}

.caption :global(.lucide) {
  width: 1em;
  height: 1em;
}

/* A small phone: the shutter goes right under a smaller picture, so that both are in view. */
@media (max-height: 700px) {
  .stage .frame {
    max-height: 27vh;
  }

  .words {
    gap: 8px;
    padding-block: 8px;
  }

  .words > button {
    order: -1;
  }
}

/* A phone on its side: the shutter goes beside the picture, so that both are in view. */
@media (max-height: 480px) and (min-width: 560px) {
  .stage:not([hidden]) {
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .stage .frame {
    height: 100%;
    max-height: none;
    aspect-ratio: auto;
  }

  .words {
    gap: 6px;
    padding-block: 6px 8px;
  }
}
