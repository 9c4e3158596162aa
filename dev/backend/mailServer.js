const { once } = require('node:events');
const { simpleParser } = require('mailparser');
const { SMTPServer } = require('smtp-server');

/** Starts an SMTP server on a free loopback port. It calls `onMail({ to, subject, text })`. */
async function startMailServer(onMail) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, acknowledge) {
      simpleParser(stream).then(({ subject, text }) => {
        onMail({ to: session.envelope.rcptTo[0].address, subject, text });
        acknowledge();
      }, acknowledge);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    settings: {
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(listener.address().port),
      SMTP_SECURITY: 'none',
      SMTP_FROM: 'dispatch@example.com',
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

module.exports = { startMailServer };
