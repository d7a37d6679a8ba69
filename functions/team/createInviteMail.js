const escapeHtml = require('escape-html');

const APP_LINK = 'setout://';

const STYLES = {
  page: 'max-width:520px;margin:0 auto;padding:24px;font:16px/1.5 -apple-system,Roboto,Arial,sans-serif;color:#1E293B',
  brand: 'margin:0;font-weight:700;color:#2563EB',
  title: 'margin:8px 0 16px;font-size:22px;line-height:1.3;color:#0F172A',
  button:
    'display:inline-block;padding:12px 24px;border-radius:8px;background:#2D3A4B;color:#FFFFFF;font-weight:600;text-decoration:none',
  note: 'font-size:13px;color:#64748B',
};

/** The nodemailer message for an invite. It carries no token: the verified address is the proof. */
function createInviteMail({ email, companyName, inviterName }) {
  const subject = `${inviterName} invited you to join ${companyName} on Setout`;
  const introduction =
    'Setout shows the jobs you’re on, and lets you log time, tick off tasks and add photos, even with no signal. It’s free for you.';
  const steps = [
    'Install Setout from the App Store or Google Play.',
    `Create an account, or sign in, with this address: ${email}`,
    'Confirm your address, then accept the invitation.',
  ];
  const notes = [
    'Already with another company on Setout? Open Settings in the app to see how to switch.',
    'Not expecting this? Ignore it and nothing happens.',
  ];

  const text = [
    `${subject}.`,
    introduction,
    steps.map((step, index) => `${index + 1}. ${step}`).join('\n'),
    `Open Setout: ${APP_LINK}`,
    ...notes,
  ].join('\n\n');
  const html = `<div style="${STYLES.page}">
    <p style="${STYLES.brand}">Setout</p>
    <h1 style="${STYLES.title}">${escapeHtml(subject)}</h1>
    <p>${introduction}</p>
    <ol>${steps.map((step) => `<li>${escapeHtml(step)}</li>`).join('')}</ol>
    <p><a href="${APP_LINK}" style="${STYLES.button}">Open Setout</a></p>
    ${notes.map((note) => `<p style="${STYLES.note}">${note}</p>`).join('')}
  </div>`;
  return { to: email, subject, text, html };
}

module.exports = { createInviteMail };
