@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

:root {
  --page-gap: 12px;
  --page-border: var(--page-gap) solid transparent;
  --page-margin: 0 auto calc(-1 * var(--page-gap));

  -webkit-tap-highlight-color: transparent;
}

#container {
  position: absolute;
  inset: 0;
  overflow: auto;
  /* The app's page scrubber shows the position. */
  scrollbar-width: none;
  touch-action: pan-x pan-y;
}

.pdfViewer .page::before {
  content: '';
  position: absolute;
  inset: 0;
  box-shadow: 0 2px 10px rgb(9 9 11 / 0.1);
}

/* Annotations can lie outside a cropped page. */
.annotationLayer {
  overflow: hidden;
}

/* Paper is white in both themes, so the highlights have one set of colours. */
.textLayer .highlight {
  --highlight-bg-color: rgb(250 204 21 / 0.4);
  --highlight-selected-bg-color: rgb(16 185 129 / 0.4);
}

.textLayer ::selection {
  background: rgb(59 130 246 / 0.3);
}

/* The layer blends as a whole, so overlapping marks are no darker than one. */
.highlightLayer {
  position: absolute;
  inset: 0;
  overflow: hidden;
  mix-blend-mode: multiply;
  pointer-events: none;
}

.highlightLayer mark {
  position: absolute;
  border-radius: 2px;
  background: rgb(253 230 138);
}
