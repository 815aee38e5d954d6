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
