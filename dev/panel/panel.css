.panel {
  width: 340px;
  max-height: calc(100% - 24px);
  padding-bottom: 14px;
  overflow-y: auto;
  scrollbar-width: thin;
  border-radius: 28px;
  background: white;
  box-shadow: 0 8px 28px rgb(18 48 90 / 12%);
  color: #0d1b1e;
  font:
    14px/19px Cairo_600SemiBold,
    sans-serif;
}

.panel :is(p, small) {
  display: block;
  font:
    12px/18px Cairo_400Regular,
    sans-serif;
}

.panel header {
  padding: 16px 22px;
  background: #12305a;
  color: #c7daf4;
}

.panel h1 {
  color: white;
  font-size: 18px;
  line-height: 26px;
}

.panel section {
  padding: 14px 12px 0;
}

.panel h2 {
  padding: 0 10px 4px;
  color: #6b7280;
  font-size: 11px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.panel .panel-row {
  display: flex;
  width: 100%;
  min-height: 36px;
  padding: 3px 10px;
  align-items: center;
  justify-content: space-between;
  border-radius: 14px;
  text-align: start;
  cursor: pointer;
}

.panel .panel-row:hover {
  background: #f6f8fb;
}

.panel-row small {
  color: #6b7280;
}

.panel-value {
  display: flex;
  gap: 8px;
  padding: 5px 12px;
  align-items: center;
  border-radius: 16px;
  background: #e5eefb;
  color: #235495;
}

.panel .panel-note {
  margin: 0 10px;
  padding: 10px 12px;
  border-radius: 14px;
  background: #f6f8fb;
  color: #4b5563;
}

.panel .panel-link {
  color: #235495;
  overflow-wrap: anywhere;
}

.panel-row input {
  width: 42px;
  height: 24px;
  appearance: none;
  border-radius: 12px;
  background: radial-gradient(circle, white 8.5px, transparent 9.5px) left / 24px no-repeat #9ca3af;
  cursor: pointer;
  transition: background 160ms;
}

.panel-row input:checked {
  background-color: #2f70c7;
  background-position: right;
}
