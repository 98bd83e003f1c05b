/* eslint-env jest */
import { audit } from './audit'
import { createUser } from './user'

const sessionIn = format => [
  ['record', format], ['speak', 700], ['pin'], ['type'], ['draw'], ['save'], ['pause'], ['pin'], ['type'], ['resume'], ['speak', 500], ['stop'],
  ['open', 0], ['draw'], ['save'], ['deletePin', 1],
  ['record', format], ['speak', 300], ['pin'], ['draw'], ['cancel'],
  ['record', format], ['speak', 700], ['pin'], ['type'], ['draw'], ['launch'],
  ['deleteRecording', 0]
]

describe.each([
  ['wav', 'kill'], ['aiff', 'kill'], ['caf', 'kill'], ['wav', 'tear'], ['aiff', 'tear'], ['caf', 'tear'], ['aiff', 'fail'], ['caf', 'doubt']
])('a session in %s', (format, fault) => {
  test(`survives a ${fault} at each of its operations in turn`, async () => {
    const clean = createUser(() => null)
    await clean.follow(sessionIn(format))
    await audit(clean)
    expect(clean.ledger.size).toBe(3)

    for (const [target, name] of clean.operations.entries()) {
      if (fault === 'tear' && name !== 'files.write') continue
      const user = createUser(index => index === target && fault)
      await user.follow(sessionIn(format))
      await audit(user).catch(error => { throw new Error(`Operation ${target}, ${name}: ${error.message}`) })
    }
  }, 300000)
})
