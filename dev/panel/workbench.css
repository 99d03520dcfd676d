.workbench,
.phone {
  display: flex;
  flex: 1;
  min-width: 0;
}
.phone {
  position: relative;
  flex-direction: column;
  overflow: hidden;
}
.wide {
  justify-content: center;
  gap: 32px;
  padding: 20px;
  background: #e9e4de;
}
.wide .phone {
  flex: 0 0 360px;
  max-height: 740px;
  border: 8px solid #111;
  border-radius: 28px;
}
.panel,
.prompt {
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.panel {
  width: 380px;
  overflow-y: auto;
  overflow-wrap: anywhere;
}
.panel h2 {
  margin: 16px 0 4px;
  font-size: 16px;
}
.panel p {
  margin: 6px 0;
  padding: 8px;
  border-radius: 8px;
  background: #fff;
}
.panel p b,
.panel label,
.panel button {
  display: block;
  margin: 2px 0;
}
.prompt {
  position: fixed;
  top: 8px;
  left: 50%;
  display: grid;
  gap: 8px;
  padding: 12px;
  border-radius: 12px;
  background: #fff;
  box-shadow: 0 4px 24px #0008;
  transform: translateX(-50%);
}
.prompt button {
  min-height: 32px;
}
.slip {
  width: max-content;
  margin: 12px 0;
  padding: 12px;
  background: #fff;
  font: 12px monospace;
  text-align: center;
}
.slip span {
  display: inline-block;
  white-space: pre;
}
