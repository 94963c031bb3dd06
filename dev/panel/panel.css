:root {
  color-scheme: dark;
  accent-color: #22e4ff;
}
body {
  margin: 0;
  background: #161c22;
  color: #eaf2f5;
  font:
    15px/1.4 Barlow-Regular,
    sans-serif;
}
#root {
  display: flex;
  height: 100vh;
}
main {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  min-width: 0;
  padding: 16px;
  overflow: clip;
}
iframe {
  flex: none;
  border: 12px solid #000;
  border-radius: 28px;
  outline: 2px solid #3a4651;
  background: #06090c;
}
aside {
  flex: none;
  width: 320px;
  padding: 16px 20px;
  overflow-y: auto;
  background: #0f151b;
  border-left: 1px solid #24303b;
}
h1,
h2 {
  font-family: Oxanium-SemiBold, sans-serif;
  font-weight: normal;
}
h1 {
  margin: 0 0 8px;
  font-size: 20px;
}
h2 {
  margin: 12px 0 4px;
  padding-top: 12px;
  border-top: 1px solid #24303b;
  color: #22e4ff;
  font-size: 12px;
  letter-spacing: 1.2px;
  text-transform: uppercase;
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 30px;
  white-space: nowrap;
}
input[type='range'] {
  width: 150px;
  margin-left: auto;
}
input[type='file'],
select {
  min-width: 0;
  max-width: 210px;
}
button,
select {
  padding: 4px 10px;
  border: 1px solid #5c6d7a;
  border-radius: 4px;
  background: #18212a;
  color: inherit;
  font: inherit;
}
button {
  margin: 4px 4px 0 0;
  cursor: pointer;
  overflow-wrap: anywhere;
}
p {
  margin: 8px 0 0;
  color: #97a7b2;
}
p[role='alert'] {
  color: #ff6b61;
}
.value {
  width: 64px;
  text-align: right;
}
