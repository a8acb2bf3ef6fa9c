/** Builds a mailto URL whose body ends with the app version and install ID. */
export function buildFeedbackUrl({supportEmail, appInfo, installId}) {
  const subject = encodeURIComponent('Takeapart feedback');
  // RFC 6068 requires CRLF. The blank lines leave room to type.
  const body = encodeURIComponent(
    [
      '',
      '',
      `App version: ${appInfo.version} (${appInfo.buildNumber})`,
      `Install ID: ${installId}`,
    ].join('\r\n'),
  );
  return `mailto:${supportEmail}?subject=${subject}&body=${body}`;
}
