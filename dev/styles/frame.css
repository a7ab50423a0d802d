body {
  margin: 0;
  background: #dce3e8;
  color: #14212b;
  font: 14px/1.5 Inter-Regular;
}

#root {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 24px 48px;
  box-sizing: border-box;
  min-height: 100vh;
  padding: 16px;
}

iframe {
  width: 390px;
  height: clamp(568px, 100vh - 48px, 844px);
  border: 8px solid #14212b;
  border-radius: 44px;
  background: #f4f6f9;
}

aside {
  width: 310px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
}

h1 {
  margin: 0;
  font: 20px Inter-Bold;
}

fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 20px 0 0;
  padding: 0;
  border: 0;
}

legend {
  margin-bottom: 6px;
  padding: 0;
  font-family: Inter-SemiBold;
}

label,
output {
  display: flex;
  align-items: center;
  gap: 8px;
  width: 100%;
}

button,
select,
input[type='datetime-local'] {
  padding: 6px 10px;
  border: 1px solid #8595a1;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
}

button:active {
  background: #e9eff3;
}

article {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  width: 100%;
  padding: 10px;
  border-radius: 12px;
  background: #fff;
}

article h2,
article p {
  width: 100%;
  margin: 0;
  font-size: inherit;
  overflow-wrap: anywhere;
}
