/* A list inside a screen with `display: none` measures its rows as 0 high, and renders them all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
