@import './fonts.css';

body {
  margin: 0;
  background: #14171a;
  color: #e4e4e4;
  font: 14px/20px Inter-Regular;
  color-scheme: dark;
  accent-color: #569cd6;
}
#root {
  display: flex;
  flex-wrap: wrap;
  gap: 24px 48px;
  align-items: center;
  justify-content: center;
  min-height: 100vh;
  padding: 16px;
  box-sizing: border-box;
}
iframe {
  max-width: calc(100vw - 52px);
  max-height: calc(100vh - 52px);
  border: 10px solid #000;
  border-radius: 44px;
  outline: 1px solid #3a3a3a;
}
aside {
  display: grid;
  gap: 6px;
  width: 260px;
}
h1 {
  margin: 0;
  font: 20px/26px Inter-SemiBold;
}
h2 {
  margin: 14px 0 2px;
  color: #9cdcfe;
  font: 11px/14px Inter-SemiBold;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}
p {
  margin: 0;
  color: #a9b0b8;
}
label {
  display: flex;
  gap: 8px;
  align-items: center;
}
select {
  border: 1px solid #3a3a3a;
  background: #2d2d2d;
  padding: 6px;
  border-radius: 8px;
  font: inherit;
}
