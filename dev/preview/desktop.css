.desktop {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 56px;
  height: 100%;
  background: radial-gradient(circle at 40% 40%, #27332a, #0e110e 75%);
  color: #fff;
  font: 14px/20px DMSans-Regular, sans-serif;
}

.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 40px);
  overflow: hidden;
  border: 10px solid #000;
  border-radius: 54px;
  outline: 2px solid #4a4f4b;
}

.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

/* The Dynamic Island and the home indicator. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  border-radius: 20px;
  transform: translateX(-50%);
  pointer-events: none;
}

.phone::before {
  top: 10px;
  width: 112px;
  height: 30px;
  background: #000;
}

.phone::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #fff;
}

/* Below 740 px of frame height, app.css uses the home button safe area. */
@media (max-height: 779px) {
  .phone {
    border-radius: 28px;
  }

  .phone::before,
  .phone::after {
    display: none;
  }
}

.controls {
  width: 290px;
  max-height: calc(100vh - 40px);
  overflow-y: auto;
  scrollbar-width: thin;
}

.controls h1 {
  margin: 0;
  font: 24px/30px DMSans-Bold, sans-serif;
}

.controls h2 {
  margin: 0;
  font: 15px/20px DMSans-Bold, sans-serif;
}

.controls p {
  margin: 0;
  color: #ccc;
}

.controls .sections {
  columns: 280px;
  column-gap: 12px;
  margin-top: 12px;
}

.controls :is(p, .button-row):empty {
  display: none;
}

.controls section {
  display: grid;
  gap: 10px;
  break-inside: avoid;
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 16px;
  background: #1f1f1f;
}

.controls .button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.controls button,
.controls select {
  padding: 6px 12px;
  border: 0;
  border-radius: 30px;
  background: #415d43;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.controls select {
  padding-inline: 8px;
  border-radius: 8px;
  background: #3a3a3a;
}

.controls button:hover {
  background: #4f7052;
}

.controls label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  cursor: pointer;
}

.controls input {
  width: 18px;
  height: 18px;
  accent-color: #709775;
}

@media (min-width: 1160px) {
  .controls {
    width: 620px;
  }
}

@media (max-width: 759px) {
  .phone {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }

  .controls {
    display: none;
  }
}
