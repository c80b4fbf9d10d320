:root {
  color-scheme: light dark;
  --ground: #fff;
  --ink: #1a2b32;
  --muted: #5c6b73;
  --teal: #005f73;
  --rule: #b8e4ee;
  --danger: #b42318;
}
@media (prefers-color-scheme: dark) {
  :root {
    --ground: #0f1c21;
    --ink: #e8f1f3;
    --muted: #a3b4bb;
    --teal: #7fd3e3;
    --rule: #28424b;
    --danger: #ffa89e;
  }
}
body {
  font:
    16px/1.5 system-ui,
    sans-serif;
  color: var(--ink);
  background: var(--ground);
  max-width: 36rem;
  margin: auto;
  padding: 16px;
  overflow-wrap: anywhere;
}
p,
dl,
dd,
ol,
h1,
h3 {
  margin: 0;
  padding: 0;
}
.both {
  display: flex;
  justify-content: space-between;
  gap: 16px;
}
.both > :last-child {
  text-align: right;
}
.each > span {
  display: block;
}
header,
h2 {
  color: var(--teal);
  font-size: 1rem;
  font-weight: 700;
}
h2 {
  margin: 24px 0 0;
}
.verdict {
  color: #fff;
  background: #b42318;
  text-align: center;
  margin: 12px 0 8px;
  padding: 20px 16px;
  border-radius: 12px;
}
.verdict.valid {
  background: #067647;
}
.verdict.expired {
  background: #93370d;
}
.verdict svg {
  width: 48px;
  height: 48px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
h1 {
  font-size: 1.4rem;
  margin-bottom: 8px;
}
dl > div,
li {
  padding: 10px 0;
  border-bottom: 1px solid var(--rule);
}
dt,
footer {
  color: var(--muted);
  font-size: 0.875rem;
}
dd {
  font-weight: 600;
}
ol {
  list-style: none;
}
h3 {
  font-size: 1.1rem;
}
li p {
  margin-top: 4px;
  font-size: 0.9375rem;
}
.withdrawn h3 {
  text-decoration: line-through;
}
.step {
  color: var(--teal);
  font-weight: 600;
}
.controlled {
  color: var(--danger);
}
footer > * {
  margin-top: 12px;
}
code {
  font-size: 0.8125rem;
  font-weight: 400;
}
a {
  display: block;
  color: var(--teal);
  padding: 12px 0;
}
