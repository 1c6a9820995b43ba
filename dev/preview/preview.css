.preview {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  color-scheme: light dark;
  background: light-dark(#ebebed, #27272a);
  color: light-dark(#09090b, #fafafa);
  font:
    14px/22px system-ui,
    sans-serif;
}
.preview iframe {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border-radius: 48px;
  box-shadow:
    0 0 0 8px #18181b,
    0 24px 60px #0005;
}
.preview form {
  display: grid;
  gap: 24px;
}
.preview legend {
  margin-bottom: 4px;
  font-weight: 700;
}
.preview label {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 3px 0;
  accent-color: #047857;
}

/* The status bar and home indicator, on the element that defines the theme's variables. */
[style*='--foreground:']::before,
[style*='--foreground:']::after {
  position: fixed;
  z-index: 1000;
  pointer-events: none;
  color: var(--foreground);
}
[style*='--foreground:']::before {
  content: '9:41' / '';
  top: 18px;
  left: 38px;
  font:
    16px/20px BeVietnamPro_600SemiBold,
    sans-serif;
}
[style*='--foreground:']::after {
  content: '';
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentcolor;
}

/* A browser scrolls an `overflow: hidden` container to a focused field, which displaces a sheet. */
[role='dialog'] > [style*='overflow: hidden'] {
  overflow: clip !important;
}

/*
 * A covered screen keeps its layout, as on a phone. Under the web stack's `display: none`, a list
 * measures each row as 0 points high and mounts all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  content-visibility: hidden;
}
