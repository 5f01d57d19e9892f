/** `options` maps each value to its text. */
export const ControlSelect = ({ label, options, defaultValue, onChange }) => (
  <label>
    {label}
    <select
      defaultValue={defaultValue}
      onChange={event => onChange(event.target.value)}
    >
      {Object.entries(options).map(([value, text]) => (
        <option key={value} value={value}>
          {text}
        </option>
      ))}
    </select>
  </label>
);
