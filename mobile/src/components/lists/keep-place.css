/* The navigator takes a covered screen out of the layout, where a list would measure its rows as
   empty and lose its place. This hides such a screen without collapsing it. */
[aria-hidden='true']:has([data-row]) {
  display: flex !important;
  visibility: hidden;
}
