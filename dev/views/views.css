.camera-view,
.pdf-viewer,
.pdf-thumbnail,
.date-picker {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
}

.camera-view {
  object-fit: contain;
}

.pdf-viewer {
  display: grid;
  grid-auto-rows: max-content;
  grid-template-columns: 100%;
  padding-inline: 32px;
  overflow: auto;
  outline: none;
  direction: ltr;

  &[data-zoomed='true'] {
    grid-template-columns: 240%;
  }

  .pdf-page {
    box-shadow: 0 2px 8px rgb(15 23 42 / 18%);
  }
}

.pdf-page {
  background: #fff;

  &:empty {
    aspect-ratio: 210 / 297;
  }

  canvas {
    display: block;
    width: 100%;
  }
}

.pdf-thumbnail {
  overflow: hidden;
  background: #fff;
}

.date-picker {
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 50%);

  > div {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 16px 8px;
    width: 240px;
    padding: 20px;
    border-radius: 16px;
    background: light-dark(#fff, #2a2f3c);
  }

  input,
  button {
    min-height: 48px;
    padding: 0 12px;
    border: 0;
    border-radius: 12px;
    background: light-dark(#f1f5f9, #171c26);
    font: inherit;
  }

  input {
    grid-column: span 2;
  }

  button:last-child:enabled {
    background: #2463eb;
    color: #fff;
  }
}
