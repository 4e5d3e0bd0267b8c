/* The colours are the app's: see LOOK.md. */
:root {
  color-scheme: light dark;
  --page: #f2f4fc;
  --card: #fff;
  --line: #d9deef;
  --edge: #8793ad;
  --ink: #0f172a;
  --quiet: #526078;
  --accent: #1260c8;
  --tint: #e6f0ff;
  --bad: #b91c1c;
  --deep: #062a66, #0b4da6, #1668d6;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --page: #0b1220;
    --card: #1a2538;
    --line: #334155;
    --edge: #66768f;
    --ink: #f1f5f9;
    --quiet: #a3b1c6;
    --accent: #7db8ff;
    --tint: #173259;
    --bad: #fca5a5;
    --deep: #071a3d, #0b3a80, #1e3a8a;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: var(--page);
  color: var(--ink);
  font:
    1rem/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  padding: 24px 16px 60px;
  background: linear-gradient(135deg, var(--deep));
  color: #fff;
  text-align: center;
}
header b {
  display: block;
  font-size: 1.2em;
}
main {
  width: calc(100% - 24px);
  max-width: 720px;
  margin: -40px auto 24px;
  padding: 20px 16px;
  border: 1px solid var(--line);
  border-radius: 20px;
  background: var(--card);
}
h1 {
  font-size: 1.4rem;
  line-height: 1.25;
}
a {
  display: block;
  padding: 12px;
  color: var(--accent);
}
small {
  color: var(--quiet);
  font-weight: 400;
}
svg {
  fill: none;
  stroke: currentColor;
  stroke-width: 1.5;
  stroke-linecap: round;
}
[type='search'],
select,
textarea {
  display: block;
  width: 100%;
  min-height: 50px;
  padding: 12px;
  border: 1px solid var(--edge);
  border-radius: 14px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
.button {
  min-height: 50px;
  padding: 0 24px;
  border: 1px solid transparent;
  border-radius: 25px;
  background: #1668d6;
  color: #fff;
  font: inherit;
  font-weight: 600;
}
.button:active {
  opacity: 0.8;
}
.message {
  display: grid;
  gap: 16px;
  justify-items: center;
  padding: 24px 0;
  outline: 0;
  text-align: center;
}
.message svg {
  width: 72px;
  color: var(--accent);
}
