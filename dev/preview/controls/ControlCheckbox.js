export const ControlCheckbox = ({ label, defaultChecked, onChange }) => (
  <label>
    {label}
    <input
      type="checkbox"
      defaultChecked={defaultChecked}
      onChange={event => onChange(event.target.checked)}
    />
  </label>
);
