import nodemailer from 'nodemailer'

const SMTP_TIMEOUT_MS = 10_000

/** @typedef {{ sendMail: (message: { to: string, subject: string, text: string }) => Promise<unknown> }} Mailer */

/** @returns {Mailer} */
export function createSmtpMailer ({ smtpUrl, mailFrom }) {
  return nodemailer.createTransport(
    { url: smtpUrl, connectionTimeout: SMTP_TIMEOUT_MS, greetingTimeout: SMTP_TIMEOUT_MS, socketTimeout: SMTP_TIMEOUT_MS },
    { from: mailFrom }
  )
}
