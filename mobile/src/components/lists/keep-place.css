/* The navigator takes a covered screen out of the layout, where a list would measure its rows as
   empty and lose its place. This hides such a screen without collapsing it, and keeps its styles
   and layout for when it comes back. */
[aria-hidden='true']:has([role='main']) {
  display: flex !important;
  content-visibility: hidden;
}

@supports not (content-visibility: hidden) {
  [aria-hidden='true']:has([role='main']) {
    visibility: hidden;
  }
}
