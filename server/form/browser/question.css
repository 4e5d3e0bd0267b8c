form {
  display: grid;
  gap: 20px;
}
fieldset,
legend {
  padding: 0;
  border: 0;
}
.prompt {
  display: block;
  margin-bottom: 8px;
  font-weight: 600;
}
.scores,
.reasons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.scores {
  --across: 4;
  justify-content: center;
  margin: 16px 0 8px;
  font-size: 1.2rem;
  font-weight: 600;
}
@media (min-width: 352px) {
  .scores {
    --across: 6;
  }
}
@media (min-width: 680px) {
  .scores {
    --across: 11;
  }
  main {
    padding: 32px;
  }
}
.scores label {
  width: calc((100% + 5px) / var(--across) - 6px);
}
.faces {
  --across: 5;
  font-size: 1rem;
}
fieldset label {
  position: relative;
}
/* The real control lies unseen over its button, for the keyboard and screen readers. */
fieldset input {
  position: absolute;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
input + span {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 4px;
  border: 1px solid var(--edge);
  border-radius: 14px;
}
.reasons span {
  min-height: 44px;
  padding: 4px 16px;
  border-radius: 22px;
}
:checked + span {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--card);
  forced-color-adjust: none;
}
:focus-visible + span {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
#ends {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  color: var(--quiet);
  font-size: 0.85rem;
}
#ends span + span {
  text-align: end;
}
.notice {
  padding: 12px;
  border-radius: 14px;
  background: var(--tint);
  font-size: 0.9rem;
}
.mistake {
  margin-top: 8px;
  color: var(--bad);
  font-weight: 600;
}
