form {
  display: flex;
  gap: 8px;
  margin-top: 16px;
}
.button {
  flex: none;
}
ul {
  margin: 8px 0;
  padding: 0;
  list-style: none;
}
li + li {
  border-top: 1px solid var(--line);
}
li a {
  font-weight: 600;
  text-decoration: none;
}
