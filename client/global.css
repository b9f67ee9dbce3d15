@tailwind base;
@tailwind components;
@tailwind utilities;

/* In a browser, a covered screen keeps its layout: a list that measures its rows as 0 high would draw them all. */
#root div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* The browser's own parts, such as scroll bars and autofill, go dark by night too. */
#root {
  color-scheme: light dark;
}
