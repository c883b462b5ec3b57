@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}

/* A phone grows a multiline field with its text, and draws no focus ring around a field. */
textarea {
  field-sizing: content;
}
input,
textarea {
  outline: none;
  min-width: 0;
}

/* A page cannot set env(safe-area-inset-*), so an element that reads it gets a phone's values. */
[style*='safe-area-inset-top'] {
  padding: 44px 0 24px !important;
}

.system-bar {
  position: fixed;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}
.status-bar {
  inset: 14px 28px auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  font: 14px/20px Inter-SemiBold;
  text-size-adjust: none;
}
.status-bar::before {
  content: '9:41';
}
.status-bar::after {
  content: '';
  width: 18px;
  height: 7px;
  padding: 1px;
  border: 1px solid;
  border-radius: 3px;
  background: currentColor content-box;
}
.home-bar {
  inset: auto calc(50% - 60px) 8px;
  height: 4px;
  border-radius: 2px;
  background: currentColor;
}
