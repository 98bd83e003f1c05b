/** An error whose message is meant for the client. */
class Refusal extends Error {
  constructor (status, message) {
    super(message)
    this.status = status
  }
}

module.exports = { Refusal }
