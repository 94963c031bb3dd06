import { ListRow } from '../../../ui'

/** One of the options in a dialog. */
export function ChoiceRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      icon={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
      iconTone={isSelected ? 'accent' : 'muted'}
      trailing={false}
      {...rowProps}
    />
  )
}
