.picker-backdrop {
  display: flex;
  flex: 1;
  align-items: flex-end;
  background: rgb(10 18 24 / 50%);
}

.picker {
  --accent: light-dark(#2f4b5e, #b5d2e4);
  --fill: light-dark(#e9eff3, #2a3944);
  --surface: light-dark(#fff, #19242d);
  flex: 1;
  min-width: 0;
  padding: 24px 20px calc(var(--inset-bottom) + 12px);
  border-radius: 28px 28px 0 0;
  background: var(--surface);
  color: light-dark(#14212b, #f1f5f8);
}

.picker h2 {
  margin: 0 0 16px;
  font: 19px Inter-SemiBold;
  text-align: center;
}

.picker-row {
  display: flex;
  justify-content: center;
  gap: 8px;
}

.picker select {
  flex: 1 1 auto;
  max-width: 150px;
  height: 220px;
  margin-bottom: 20px;
  border: 0;
  outline: none;
  background: none;
  color: inherit;
  font: 19px Inter-Medium;
  mask-image: linear-gradient(transparent, #000 40% 60%, transparent);
}

.picker option {
  box-sizing: border-box;
  height: 44px;
  padding: 10px 8px;
  border-radius: 12px;
  text-align: center;
  cursor: pointer;
}

/* Two rows of space let the first and last option scroll to the middle. */
.picker option:first-child {
  margin-top: 88px;
}

.picker option:last-child {
  margin-bottom: 88px;
}

/* The browser fixes a selected option's color and background-color. */
.picker option:checked {
  background: linear-gradient(var(--fill), var(--fill));
  font-family: Inter-Bold;
  -webkit-text-fill-color: var(--accent);
}

.picker button {
  flex: 1;
  height: 54px;
  border: 0;
  border-radius: 16px;
  background: var(--fill);
  color: inherit;
  font: 17px Inter-SemiBold;
  cursor: pointer;
}

.picker button:last-child {
  background: var(--accent);
  color: var(--surface);
}

.picker button:disabled {
  opacity: 0.4;
}
