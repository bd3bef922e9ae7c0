:root {
  color-scheme: light dark;
  --background: #f2f2fa;
  --surface: #ffffff;
  --divider: #e4e4f0;
  --text: #16161d;
  --text-muted: #565664;
  --primary-text: #4a5ad0;
  --primary-container: #e7eaff;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #0f0f16;
    --surface: #1a1a24;
    --divider: #2a2a38;
    --text: #f2f2f6;
    --text-muted: #b8b8c6;
    --primary-text: #9aa6ff;
    --primary-container: #23274a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  max-width: 44rem;
  margin: 0 auto;
  padding: 0 16px;
  background: var(--background);
  color: var(--text);
  font:
    1.0625rem/1.55 Pretendard,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

p,
footer {
  color: var(--text-muted);
}

.cover {
  padding: 56px 0 8px;
  text-align: center;
}

.cover svg {
  width: 84px;
  margin-bottom: 12px;
}

h1 {
  margin: 4px 0 8px;
  font-size: 2.25rem;
  font-weight: 800;
  line-height: 1.2;
}

nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 8px;
  margin-top: 20px;
}

nav a {
  padding: 10px 18px;
  border-radius: 24px;
  background: var(--primary-container);
  color: var(--primary-text);
  font-weight: 700;
  text-decoration: none;
}

h2 {
  margin: 36px 4px 12px;
  font-size: 1.375rem;
  font-weight: 800;
  break-after: avoid;
  scroll-margin-top: 16px;
}

article {
  margin-bottom: 12px;
  padding: 20px;
  border: 1px solid var(--divider);
  border-radius: 22px;
  background: var(--surface);
  break-inside: avoid;
}

article header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

h3 {
  font-size: 1.0625rem;
}

article p {
  font-size: 0.8125rem;
}

.emotion {
  padding: 5px 12px;
  border-radius: 16px;
  font-size: 0.8125rem;
  font-weight: 700;
  text-transform: capitalize;
  white-space: nowrap;
}

.joyful {
  background: #f7c94838;
}

.calm {
  background: #6fcf9f38;
}

.grateful {
  background: #ff8a7038;
}

.hopeful {
  background: #f48fc138;
}

.tired {
  background: #a9a9bc38;
}

.sad {
  background: #6c9bd938;
}

.anxious {
  background: #c39be638;
}

ol {
  list-style: none;
}

li {
  position: relative;
  margin-top: 12px;
  padding-inline-start: 2.375rem;
  white-space: pre-wrap;
}

li::before {
  content: counter(list-item);
  position: absolute;
  inset-inline-start: 0;
  width: 1.625rem;
  border-radius: 50%;
  background: var(--primary-container);
  color: var(--primary-text);
  font-size: 0.8125rem;
  font-weight: 700;
  line-height: 1.625rem;
  text-align: center;
}

.media {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 8px;
  margin-top: 16px;
}

.media > :nth-child(odd):last-child {
  grid-column: span 2;
}

img,
video {
  display: block;
  width: 100%;
  height: auto;
  aspect-ratio: 4/3;
  border-radius: 12px;
}

img {
  object-fit: cover;
}

video {
  background: #000000;
}

footer {
  padding: 36px 0 48px;
  font-size: 0.8125rem;
  text-align: center;
}

@media print {
  body {
    background: none;
  }

  nav {
    display: none;
  }
}
