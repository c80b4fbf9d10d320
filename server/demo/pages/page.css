* {
  box-sizing: border-box;
}
body {
  max-width: 1080px;
  margin: 0 auto;
  padding: 16px;
  font:
    16px/1.5 system-ui,
    sans-serif;
  color: #1a2b32;
  background: #f4f7f8;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 420px), 1fr));
  gap: 16px;
  margin-top: 16px;
}
section {
  padding: 16px;
  border: 1px solid #e8ecee;
  border-radius: 16px;
  background: #fff;
  overflow-wrap: anywhere;
}
h1,
h2 {
  margin: 0 0 8px;
  color: #005f73;
}
h2 {
  font-size: 18px;
}
a {
  padding-block: 10px;
  color: #005f73;
  font-weight: 600;
}
nav,
.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
nav {
  gap: 24px;
}
label {
  font-weight: 600;
}
button,
select {
  min-height: 44px;
  padding: 0 14px;
  border: 1px solid #87969d;
  border-radius: 10px;
  font: inherit;
  color: inherit;
  background: #fff;
}
select {
  width: 100%;
  margin-bottom: 12px;
}
button {
  border-color: #b8e4ee;
  color: #005f73;
  background: #e8f7fa;
  font-weight: 600;
  cursor: pointer;
}
button.main {
  border-color: #27798d;
  color: #fff;
  background: #27798d;
}
button:active,
button:disabled {
  opacity: 0.6;
}
dt {
  font-weight: 600;
}
dd {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
  margin: 0 0 8px;
}
code {
  user-select: all;
}
pre {
  font: inherit;
  white-space: pre-wrap;
}
.failure {
  color: #b3261e;
}
