.workbench {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 28px;
  height: 100%;
  padding: 20px;
  box-sizing: border-box;
  background: #dce3ee;
  color: #0f172a;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.workbench iframe {
  flex: none;
  width: 390px;
  max-height: 844px;
  border: 8px solid #0f172a;
  border-radius: 36px;
}
.workbench aside {
  display: grid;
  flex: 1;
  grid-template-columns: repeat(auto-fill, minmax(300px, 1fr));
  grid-auto-rows: max-content;
  gap: 12px;
  max-width: 720px;
  overflow-y: auto;
}
.workbench section {
  padding: 14px 16px;
  border-radius: 16px;
  background: #fff;
}
.workbench h2 {
  margin: 0 0 8px;
  color: #475569;
  font-size: 12px;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}
.workbench p,
.workbench pre {
  margin: 0 0 6px;
  white-space: pre-wrap;
}
.workbench button {
  margin: 3px 6px 3px 0;
  padding: 7px 11px;
  border: 0;
  border-radius: 9px;
  background: #eef4ff;
  color: #173b8c;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.workbench label {
  display: flex;
  justify-content: space-between;
  padding: 3px 0;
}
.workbench ul {
  max-height: 200px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}
.workbench li {
  padding: 4px 0;
}
.workbench small {
  display: block;
  color: #475569;
}
