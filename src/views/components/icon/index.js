import { MaterialIcons } from '@react-native-vector-icons/material-icons/static'
import { colors, size as sizes } from '@styles'

/** Decoration only: the control around it carries the label. */
export function Icon ({ name, color = 'text', size = sizes.icon }) {
  return <MaterialIcons name={name} color={colors[color]} size={size} aria-hidden />
}
