/* The colour variables are the app's theme, set in panelEntry.tsx. */
* {
  box-sizing: border-box;
  margin: 0;
  scrollbar-width: thin;
}

body {
  background: radial-gradient(circle at 24% 45%, #1b2468, #050922 65%) fixed #050922;
  color: var(--text);
  color-scheme: dark;
  font:
    13px/1.5 Poppins-Regular,
    sans-serif;
}

button,
select {
  color: inherit;
  font: inherit;
  cursor: pointer;
}

h1 {
  font: 26px/1.2 Poppins-Bold;
}

h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  font: 15px Poppins-SemiBold;
}

h2 svg,
a {
  color: var(--accent);
}

svg {
  flex: none;
}

strong {
  font: 13px Poppins-SemiBold;
}

/* Radio and file inputs cover their label, which is what shows. */
input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  font-size: 0;
  cursor: pointer;
}

:focus-visible,
label:has(:focus-visible) {
  outline: 2px solid var(--info);
  outline-offset: 1px;
}

p:empty,
ul:empty {
  display: none;
}

.preview {
  display: flex;
  max-width: 1760px;
  height: 100vh;
  margin: auto;
}

.panel {
  display: grid;
  align-content: safe center;
  gap: 14px;
  width: 720px;
  padding: 16px 28px 16px 0;
  overflow-y: auto;
}

.panel header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px 14px;
}

.panel header > div:not(.demo) {
  flex: 1 1 200px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
  gap: 12px;
}

.columns > div,
.card,
.card ul {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.card {
  flex-grow: 1;
  gap: 8px;
  padding: 14px 16px;
  border: 1px solid var(--card);
  border-radius: 15px;
  background: color-mix(in srgb, var(--card) 45%, var(--inset));
}

.card ul {
  gap: 6px;
  max-height: 132px;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}

.hint,
.error {
  color: var(--muted);
  font-size: 12px;
  white-space: pre-line;
}

.error {
  color: var(--danger);
}

.buttons {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

.buttons.row {
  grid-template-columns: repeat(3, auto);
}

.button,
select,
.segments {
  min-width: 0;
  height: 36px;
  padding: 0 8px;
  border: 1px solid var(--divider);
  border-radius: 10px;
  background: var(--inset);
  font-family: Poppins-Medium;
}

.button,
.segments label {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 7px;
  white-space: nowrap;
}

.button {
  background: var(--card);
}

.button:hover,
button.item:hover {
  filter: brightness(1.08);
}

.button:disabled {
  opacity: 0.45;
  cursor: default;
}

.button.primary,
.button[aria-pressed='true'] {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--onAccent);
}

.button.primary {
  height: 46px;
  padding: 0 22px;
  border-radius: 15px;
  font: 15px Poppins-SemiBold;
}

.field {
  display: grid;
  grid-template-columns: 86px 1fr;
  align-items: center;
}

.field > :first-child {
  color: var(--muted);
  font-size: 12px;
}

.segments {
  display: flex;
  padding: 2px;
}

.segments label {
  flex: 1;
  border-radius: 7px;
  color: var(--muted);
}

.segments label:has(:checked) {
  background: var(--card);
  color: var(--accent);
}

.item,
.player {
  display: flex;
  align-items: center;
  gap: 12px;
}

.item > div,
.player > :last-child {
  flex: 1;
  overflow-wrap: anywhere;
}

.item {
  width: 100%;
  padding: 8px 12px;
  border: 0;
  border-radius: 10px;
  background: var(--inset);
  text-align: left;
}

.code {
  color: var(--accent);
  font: 24px/1.2 Poppins-Bold;
  letter-spacing: 4px;
}

progress {
  display: block;
  width: 100%;
  height: 6px;
  margin: 5px 0;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
}

progress::-webkit-progress-bar {
  background: var(--inset);
}

progress::-webkit-progress-value {
  background: var(--accent);
}

@media (height < 720px) {
  .button,
  select,
  .segments {
    height: 30px;
  }
}

@media (width < 1200px) {
  .panel {
    width: 380px;
  }
}

@media (width < 760px) {
  .preview {
    display: block;
    height: auto;
  }

  .stage {
    height: 90vh;
  }

  .panel {
    width: auto;
    padding: 16px;
  }
}
