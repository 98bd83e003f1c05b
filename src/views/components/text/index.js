import { Text as PlainText } from 'react-native'
import { colors, type } from '@styles'

/** `variant` names a type token and `color` a colour token. */
export function Text ({ variant = 'body', color = 'text', style, ...props }) {
  return <PlainText style={[type[variant], { color: colors[color] }, style]} {...props} />
}
