@page {
  margin: 12mm;
}
nav {
  display: flex;
  justify-content: center;
  gap: 16px;
  padding: 16px;
}
main {
  margin-top: 0;
  padding: 0;
  border: 0;
  background: none;
}
/* Dark on white with no filled areas, as printers leave backgrounds out. */
article {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 0.8em;
  margin-bottom: 16px;
  padding: 1.5em;
  border: 0.3em solid #0b4da6;
  border-radius: 1.2em;
  background: #fff;
  color: #0f172a;
  font-size: min(4vw, 24px);
  text-align: center;
}
header {
  padding: 0;
  background: none;
  color: #0b4da6;
}
h1 {
  font-size: 1.7em;
}
h1.long {
  font-size: 1.1em;
}
h2 {
  color: #0b4da6;
  font-size: 1.3em;
}
small {
  color: #526078;
  font-size: max(0.55em, 11px);
}
[role='img'] {
  flex: 0 1 18em;
  width: 18em;
  min-height: 0;
}
svg {
  display: block;
  width: 100%;
  height: 100%;
  stroke: none;
  stroke-width: 1;
  stroke-linecap: butt;
}
@media print {
  :root {
    color-scheme: light;
  }
  body {
    background: none;
  }
  nav {
    display: none;
  }
  main {
    width: 100%;
    max-width: none;
    margin: 0;
  }
  article {
    height: 99vh;
    margin: 0;
    font-size: 2.3vh;
    break-inside: avoid;
  }
  article + article {
    break-before: page;
  }
}
