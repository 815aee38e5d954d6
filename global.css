@tailwind base;
@tailwind components;
@tailwind utilities;

/*
 * In the browser a covered screen is hidden with `display: none`. Its list would then measure every
 * row as 0 high, draw all of them, and come back blank. So it keeps its size instead.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* A tab that is not in front only lies underneath, where the keyboard could still reach it. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}
