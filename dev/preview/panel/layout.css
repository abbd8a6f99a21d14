@import '../fonts.css';

/* The colour variables are the app's theme tokens, set in panelEntry.tsx. */
:root {
  color-scheme: light dark;
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--textPrimary);
  font-size: 13px;
  line-height: 1.4;
}

p {
  color: var(--textSecondary);
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: start;
  max-width: 1560px;
  margin: auto;
}

.stage {
  position: relative;
  aspect-ratio: 480 / 906;

  @media (width > 840px) {
    position: sticky;
    top: 0;
  }
}

.phone {
  position: absolute;
  top: 50%;
  left: 50%;
  padding: 11px;
  border-radius: 56px;
  background: #020617;
  box-shadow:
    0 0 0 2px #475569,
    0 16px 40px #0f172a40;
}

/* The front camera. */
.phone::after {
  content: '';
  position: absolute;
  inset: 21px 38% auto;
  height: 27px;
  border-radius: 14px;
  background: inherit;
}

.phone iframe {
  display: block;
  width: 390px;
  height: 844px;
  border: 0;
  border-radius: 45px;
  background: var(--background);
}

.panel {
  display: grid;
  flex: 1 1 340px;
  grid-template-columns: repeat(auto-fit, minmax(260px, 1fr));
  align-items: start;
  gap: 16px;
  padding: 20px 24px 24px 8px;
}

header {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: 44px 1fr;
  column-gap: 12px;
}

header img {
  grid-row: span 2;
}

h1 {
  font-size: 22px;
  font-weight: 900;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

h2,
h3 {
  display: flex;
  align-items: center;
  gap: 8px;
}

h2 {
  font-size: 18px;
  font-weight: 800;
}

h2::before {
  content: '';
  width: 4px;
  height: 16px;
  border-radius: 2px;
  background: var(--accent);
}

h3 {
  font-size: 14px;
}

h3 .glyph {
  padding: 5px;
  border-radius: 8px;
  background: var(--primaryContainer);
  color: var(--primaryText);
  font-size: 16px;
}

.column {
  display: grid;
  gap: 10px;
}

.card {
  display: grid;
  gap: 8px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  overflow-wrap: anywhere;
}

ul {
  max-height: 260px;
  padding: 0;
  overflow-y: auto;
  list-style: none;
  scrollbar-width: thin;
}

li + li {
  margin-top: 8px;
  padding-top: 8px;
  border-top: 1px solid var(--border);
}

pre {
  margin-top: 8px;
  padding: 12px;
  border-radius: 12px;
  background: var(--background);
  font: inherit;
  white-space: pre-wrap;
}
