@import './fonts.css';

:root {
  color-scheme: light dark;
  --accent: light-dark(#4a5ad0, #9aa6ff);
  --muted: light-dark(#565664, #b8b8c6);
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  min-height: 100vh;
  margin: 0;
  background: light-dark(#dcdce8, #22222e);
  color: light-dark(#16161d, #f2f2f6);
  font:
    14px/20px PretendardStd-Medium,
    sans-serif;
}

iframe {
  flex: none;
  width: 390px;
  height: clamp(568px, 100vh - 48px, 844px);
  border: 10px solid #08080c;
  border-radius: 52px;
  box-shadow: 0 24px 60px #14143c40;
}

aside {
  display: grid;
  gap: 12px;
  width: 340px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
}

h1,
h2,
p {
  margin: 0;
}

h1 {
  font: 22px/30px PretendardStd-ExtraBold;
}

h2 {
  font: 15px/22px PretendardStd-Bold;
}

p {
  color: var(--muted);
}

section {
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 18px;
  background: light-dark(#ffffff, #16161f);
}

.logins {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

button {
  padding: 6px 12px;
  border: 0;
  border-radius: 16px;
  background: light-dark(#e7eaff, #23274a);
  color: var(--accent);
  font: inherit;
  cursor: pointer;
}

button:hover {
  background: light-dark(#d5daff, #383f7a);
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  overflow-wrap: anywhere;
}

code {
  flex: none;
  color: var(--accent);
  font: 17px PretendardStd-Bold;
  letter-spacing: 2px;
  user-select: all;
}

input {
  width: 18px;
  height: 18px;
  accent-color: var(--accent);
}
