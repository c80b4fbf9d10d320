const KEPT_IN_DEMO = 50;

/** Sends through the operator's SMTP server. The demo also keeps its latest mail for the demo page. */
export function createMailer({ smtpUrl, mailFrom, mode }, log) {
  const sent = [];

  async function deliver(message) {
    const { createTransport } = await import('nodemailer');
    await createTransport(smtpUrl).sendMail({ from: mailFrom, ...message });
  }

  return {
    sent,
    delivers: mode === 'demo' || Boolean(smtpUrl),
    /** Never awaited: a slow mail server must not reveal that an address exists. */
    send(message) {
      if (mode === 'demo') {
        sent.unshift(message);
        sent.splice(KEPT_IN_DEMO);
      }
      if (smtpUrl) deliver(message).catch(error => log.error({ err: error }, 'mail was not sent'));
    },
  };
}
