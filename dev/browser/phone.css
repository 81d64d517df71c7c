@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #081041;
  color-scheme: dark;
}

#root {
  display: flex;
}

/* Phones overlay their scroll indicators. */
* {
  scrollbar-width: none;
}

/*
 * A phone keeps the layout of a covered screen. With the navigator's `display: none`, its lists
 * would measure every row as 0 high and mount them all.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
