body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  margin: 16px;
  background: #eceef5;
  color: #1f2937;
  font:
    14px/1.45 system-ui,
    sans-serif;
}
iframe {
  width: 360px;
  height: 740px;
  border: 10px solid #111827;
  border-radius: 32px;
  background: #283593;
}
main {
  display: grid;
  gap: 10px;
  width: 460px;
}
section {
  display: grid;
  gap: 8px;
  padding: 12px 14px;
  border-radius: 12px;
  background: #fff;
}
h1,
h2,
p,
ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
ul {
  max-height: 105px;
  overflow-y: auto;
}
h1 {
  font-size: 20px;
}
h2 {
  color: #283593;
  font-size: 13px;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
small {
  color: #4b5563;
  font-size: 13px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
button,
select,
input:not([type='checkbox']) {
  box-sizing: border-box;
  height: 34px;
  padding: 0 10px;
  border: 1px solid #6b7280;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
}
button:enabled {
  border-color: #283593;
  color: #283593;
  cursor: pointer;
  font-weight: 600;
}
button:disabled {
  opacity: 0.45;
}
[role='alert'] {
  color: #991b1b;
  font-weight: 600;
}
