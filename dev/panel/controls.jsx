import { useSyncExternalStore } from 'react'

export function useObservable({ subscribe, getValue }) {
  return useSyncExternalStore(subscribe, getValue)
}

export function ToggleControl({ label, onChange }) {
  return (
    <label>
      {label}
      <input type="checkbox" onChange={event => onChange(event.target.checked)} />
    </label>
  )
}

/** `options` are `{ value, label }` with string values. Without `value` it keeps its own state. */
export function SelectControl({ label, options, value, onChange }) {
  return (
    <label>
      {label}
      <select aria-label={label} value={value} onChange={event => onChange(event.target.value)}>
        {options.map(option => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </label>
  )
}

export function RangeControl({ label, unit, value, onChange, ...rangeProps }) {
  return (
    <label>
      {label}
      <input
        type="range"
        aria-label={label}
        value={value}
        onChange={event => onChange(event.target.valueAsNumber)}
        {...rangeProps}
      />
      <span className="value">
        {value} {unit}
      </span>
    </label>
  )
}
