import { once } from 'node:events'
import { buffer } from 'node:stream/consumers'
import PostalMime from 'postal-mime'
import { SMTPServer } from 'smtp-server'

/**
 * Starts an SMTP server on loopback that delivers nothing. It calls `onMessage` before it acknowledges a message.
 * @param {(message: { to: string, subject: string, text: string }) => void} onMessage
 */
export async function startSmtpServer (onMessage) {
  async function receiveMessage (stream, { envelope }) {
    const { subject, text } = await PostalMime.parse(await buffer(stream))
    onMessage({ to: envelope.rcptTo[0].address, subject, text })
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) => receiveMessage(stream, session).then(() => callback(), callback)
  })
  const listener = server.listen(0, '127.0.0.1')
  await once(listener, 'listening')

  return {
    smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
    close: () => new Promise((resolve) => server.close(resolve))
  }
}
