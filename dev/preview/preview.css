body {
  margin: 0;
  background: #dfe4f1;
  color: #111827;
  font: 14px Inter-Regular, sans-serif;
}

h1 {
  margin: 0;
  font: 22px Inter-Bold;
}

h2 {
  margin: 0 0 4px;
  color: #5b6474;
  font: 12px Inter-SemiBold;
}

.preview {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 24px;
}

.column {
  display: grid;
  gap: 16px;
  width: 320px;
}

.card {
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 20px;
  background: #fff;
  box-shadow: 0 1px 3px #00000014;
}

.hint {
  margin: 0;
  color: #5b6474;
  font-size: 12px;
}

.control {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 28px;
}

.control select,
.button {
  padding: 7px 12px;
  border: 0;
  border-radius: 10px;
  background: #e3ecff;
  color: #1e40af;
  font: 13px Inter-SemiBold;
  cursor: pointer;
}

.control input {
  width: 18px;
  height: 18px;
  accent-color: #2563eb;
}

.button[aria-pressed='true'] {
  background: #2563eb;
  color: #fff;
}

.button-row {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 8px;
}

.host-text {
  min-height: 40px;
  padding: 10px 12px;
  border-radius: 12px;
  background: #f3f6fb;
  font-size: 16px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.device-frame {
  justify-self: center;
  padding: 10px;
  border: 4px solid #39404f;
  border-radius: 38px;
  background: #07080c;
}

.device-screen {
  position: relative;
  display: flex;
  overflow: clip;
  flex-direction: column;
  border-radius: 20px;
  background: #000;
  user-select: none;
}

.device-frame.round,
.device-frame.round .device-screen {
  border-radius: 50%;
}

.system-screen {
  position: absolute;
  display: grid;
  place-content: center;
  gap: 4px;
  background: #000;
  color: #f3f6fc;
  font-size: 13px;
  inset: 0;
}

.system-screen h2 {
  color: #9aa7bd;
  text-align: center;
}
