:root {
  color-scheme: light dark;
  --background: light-dark(#f3f7fc, #0a1526);
  --surface: light-dark(#fff, #16243a);
  --border: light-dark(#d8e0ea, #2a3b55);
  --text: light-dark(#0f1c2e, #eef3fa);
  --muted: light-dark(#55657a, #9fb0c6);
  --accent: #0869c4;
  --warm: #b8400a;
  font:
    15px/1.4 system-ui,
    sans-serif;
  accent-color: var(--accent);
}
body {
  max-width: 1320px;
  margin: 0 auto;
  padding: 24px;
  background: var(--background);
  color: var(--text);
}
header {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 20px;
}
h1,
h2,
h3,
p,
ul,
dl,
dd {
  margin: 0;
  padding: 0;
}
h2 {
  margin-bottom: 12px;
  font-size: 17px;
}
h3 {
  margin-bottom: 4px;
  color: var(--muted);
  font-size: 14px;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 480px), 1fr));
  gap: 16px;
  align-items: start;
}
section,
.body {
  padding: 18px;
  border-radius: 18px;
  background: var(--surface);
}
button,
select {
  max-width: 100%;
  min-height: 44px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--background);
  color: var(--text);
  font: inherit;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
button[aria-pressed='true'] {
  border-color: var(--accent);
  background: var(--accent);
  color: #fff;
}
ul {
  max-height: 240px;
  overflow-y: auto;
}
dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 4px 20px;
}
dd {
  font-family: ui-monospace, monospace;
}
li {
  display: flex;
  gap: 16px;
  justify-content: space-between;
  padding: 4px 0;
  overflow-wrap: anywhere;
}
li > .muted {
  flex: none;
}
dt,
.muted {
  color: var(--muted);
  font-size: 14px;
  font-weight: 400;
}
#error {
  margin-bottom: 16px;
  padding: 12px 18px;
  border-radius: 12px;
  background: var(--warm);
  color: #fff;
}
.column {
  display: grid;
  gap: 16px;
}
.bodies {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  gap: 16px;
}
.body {
  background: var(--accent);
  color: #fff;
}
.body.spa {
  background: var(--warm);
}
.body h2 {
  margin: 0;
  text-transform: capitalize;
}
.body button {
  border: 0;
  background: #0003;
  color: #fff;
}
.reading {
  display: flex;
  gap: 8px;
  align-items: center;
}
.reading strong {
  flex: 1;
  font-size: 48px;
}
.circuits {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(125px, 1fr));
  gap: 8px;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: 18px;
}
.faults {
  columns: 260px;
  column-gap: 20px;
}
.faults > div {
  padding-bottom: 16px;
  break-inside: avoid;
}
.faults label {
  display: flex;
  gap: 8px;
  align-items: baseline;
  padding: 5px 0;
  cursor: pointer;
}
.faults small {
  display: block;
  color: var(--muted);
}
