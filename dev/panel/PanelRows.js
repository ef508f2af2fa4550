import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';

/** Copies `value` when clicked, and shows a check mark until it loses the focus. */
export function CopyRow({ label, detail, value }) {
  const [isCopied, setIsCopied] = useState(false);
  const Icon = isCopied ? Check : Copy;

  async function copyValue() {
    await navigator.clipboard.writeText(value);
    setIsCopied(true);
  }

  return (
    <button
      type="button"
      className="panel-row"
      title="Copy"
      onClick={copyValue}
      onBlur={() => setIsCopied(false)}
    >
      <span>
        {label}
        <small>{detail}</small>
      </span>
      <span className="panel-value">
        {value}
        <Icon size={14} />
      </span>
    </button>
  );
}

export function ToggleRow({ label, isOn, onChange }) {
  return (
    <label className="panel-row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}
