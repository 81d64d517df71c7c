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
