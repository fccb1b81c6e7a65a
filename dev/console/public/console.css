@font-face {
  font-family: Manrope;
  src: url('/medium.ttf');
}
@font-face {
  font-family: Manrope;
  font-weight: 700;
  src: url('/bold.ttf');
}

:root {
  --accent: #e8c76b;
  --secondary: #9997a0;
  --red: #f07a7a;
  --border: 1px solid rgb(255 255 255 / 7%);
  color-scheme: dark;
  background: #0a0a0f;
  color: #f0efe8;
  font:
    14px/1.55 Manrope,
    sans-serif;
}
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
[hidden],
[data-text]:empty,
.error:empty,
ul:empty,
ul:not(:empty) + .empty {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

body {
  max-width: 1440px;
  margin: auto;
  padding: 24px;
  overflow-wrap: anywhere;
}
@media (min-width: 900px) {
  main {
    display: grid;
    grid-template-columns: 370px 1fr;
    gap: 24px;
  }
}
h1 {
  font-size: 26px;
  line-height: 1.2;
  letter-spacing: -0.5px;
}
h2 {
  margin: 24px 4px 10px;
  color: var(--secondary);
  font-size: 13px;
  letter-spacing: 1.6px;
  text-transform: uppercase;
}

.card {
  border: var(--border);
  border-radius: 20px;
  background: linear-gradient(140deg, #1c1c26, #13131a);
  list-style: none;
}
.messages {
  max-height: 230px;
  overflow-y: auto;
}
li,
.empty {
  padding: 14px 18px;
}
li + li {
  border-top: var(--border);
}
.row,
.controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.controls {
  align-items: end;
  border: 0;
}
.grow {
  flex: 1 1 160px;
}
form .grow {
  flex-basis: 340px;
}
form > .controls {
  flex-basis: 564px;
}
[data-status='requested'] .controls {
  justify-content: end;
}

.empty,
.detail,
label {
  color: var(--secondary);
  font-size: 12px;
}
.digits {
  color: var(--accent);
  font-size: 20px;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  letter-spacing: 1.5px;
  user-select: all;
}
.badge,
.error,
.button {
  background: color-mix(in srgb, currentcolor 15%, transparent);
}
.badge {
  display: inline-block;
  margin-left: 4px;
  padding: 1px 9px;
  border-radius: 30px;
  color: #6faae6;
  font-size: 12px;
}
[data-status='requested'] [data-text='status'] {
  color: var(--accent);
}
[data-status='out_for_delivery'] [data-text='status'] {
  color: #34c97e;
}
.error {
  margin-top: 10px;
  padding: 8px 14px;
  border-radius: 14px;
}

input,
select {
  display: block;
  width: 144px;
  height: 44px;
  padding: 0 10px;
  border: var(--border);
  border-radius: 14px;
  background: #242432;
  font: 14px Manrope;
}
input[type='number'] {
  width: 64px;
}
.button {
  width: 90px;
  border: 0;
  border-radius: 30px;
  color: var(--accent);
  font: 700 14px/44px Manrope;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  scale: 0.96;
}
.primary {
  background: linear-gradient(90deg, #c9a84c, var(--accent));
  color: #000;
}
.warning,
.error,
[data-status='failed'] .badge {
  color: var(--red);
}
